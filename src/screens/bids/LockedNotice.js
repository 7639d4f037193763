import {useNavigation} from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import {Button, Notice} from '~components/Common';
import useSubscription from '~hooks/subscription/useSubscription';

const LockedNotice = () => {
  const navigation = useNavigation();
  const {isEntitled, summary} = useSubscription();
  if (isEntitled) {
    return null;
  }

  return (
    <Notice
      tone="warning"
      icon={Lock}
      title={summary}
      message="Choose a plan to create, edit and send bids. You can always view the ones you've saved.">
      <Button label="See plans" variant="surface" onPress={() => navigation.navigate('Paywall')} />
    </Notice>
  );
};

export default LockedNotice;
