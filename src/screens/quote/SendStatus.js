import CircleAlert from 'lucide-react-native/icons/circle-alert';
import {Notice, ThemedText} from '~components/Common';
import UnconfirmedSendNotice from '~components/UnconfirmedSendNotice';
import useAnnouncement from '~hooks/ui/useAnnouncement';

const PENDING_TEXT = 'Getting your quote ready…';

const FAILURE_TITLES = {
  email: "Couldn't email the quote",
  text: "Couldn't text the quote",
  print: "Couldn't print the quote",
  share: "Couldn't share the quote",
};

const SendStatus = ({bid, pendingChannel, failedChannel, onDismissFailure}) => {
  useAnnouncement(pendingChannel && PENDING_TEXT);

  if (pendingChannel) {
    return (
      <ThemedText variant="caption" color="textSecondary" align="center">
        {PENDING_TEXT}
      </ThemedText>
    );
  }
  if (failedChannel) {
    return (
      <Notice
        tone="error"
        icon={CircleAlert}
        title={FAILURE_TITLES[failedChannel]}
        message="Your bid is unchanged. Try again, or send it another way."
        onDismiss={onDismissFailure}
      />
    );
  }
  return <UnconfirmedSendNotice bid={bid} />;
};

export default SendStatus;
