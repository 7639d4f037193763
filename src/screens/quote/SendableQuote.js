import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Share from 'lucide-react-native/icons/share';
import {IconButton, Notice} from '~components/Common';
import {Footer, Screen} from '~components/Layout';
import useQuote from '~hooks/bids/useQuote';
import useQuoteImage from '~hooks/bids/useQuoteImage';
import useSendQuote from '~hooks/bids/useSendQuote';
import useEntitlementGate from '~hooks/subscription/useEntitlementGate';
import QuoteDocument from './QuoteDocument';
import QuoteHeader from './QuoteHeader';
import SendButtons from './SendButtons';
import SendStatus from './SendStatus';

const SendableQuote = ({bid}) => {
  const withEntitlement = useEntitlementGate();
  const {quote, quotedAt} = useQuote(bid);
  const {viewRef, onLogoLoadEnd, captureImage} = useQuoteImage(quote);
  const {sendQuote, pendingChannel, failedChannel, dismissFailure} = useSendQuote({
    bid,
    quote,
    quotedAt,
    captureImage,
  });
  const startSend = withEntitlement(sendQuote);

  const shareButton = (
    <IconButton
      label="Share PDF"
      icon={Share}
      variant="header"
      isDisabled={pendingChannel !== null}
      onPress={() => startSend('share')}
    />
  );
  const footer = (
    <Footer>
      <SendStatus
        bid={bid}
        pendingChannel={pendingChannel}
        failedChannel={failedChannel}
        onDismissFailure={dismissFailure}
      />
      <SendButtons pendingChannel={pendingChannel} onSend={startSend} />
    </Footer>
  );

  // The quote has no control, so the scroll view itself takes a hardware keyboard's focus.
  return (
    <Screen header={<QuoteHeader action={shareButton} />} footer={footer} tabIndex={0}>
      {quote.isRedated && (
        <Notice
          tone="info"
          icon={CalendarClock}
          message="This quote changed or expired since you sent it, so it goes out with today's date."
        />
      )}
      {quote.isExpired && (
        <Notice
          tone="warning"
          icon={CalendarClock}
          message="This quote has expired. To send it with today's date, reopen the bid first."
        />
      )}
      <QuoteDocument ref={viewRef} quote={quote} onLogoLoadEnd={onLogoLoadEnd} />
    </Screen>
  );
};

export default SendableQuote;
