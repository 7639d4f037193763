import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Lock from 'lucide-react-native/icons/lock';
import {Button, Card, GroupHeading, StateMessage} from '~components/Common';
import {Footer, Screen, StackHeader} from '~components/Layout';
import {formatFullDate} from '~domain/dates';
import usePurchase from '~hooks/subscription/usePurchase';
import useSubscription from '~hooks/subscription/useSubscription';
import useToast from '~hooks/ui/useToast';
import BenefitList from './BenefitList';
import BillingLinks from './BillingLinks';
import PurchaseNotice from './PurchaseNotice';

const describeAccess = (status, {expiresAt}) => {
  if (status === 'trial') {
    return `Your trial ends on ${formatFullDate(expiresAt)}. Your bids stay yours after that.`;
  }
  if (status === 'paid') {
    const period = expiresAt ? `Paid through ${formatFullDate(expiresAt)}. ` : '';
    return `${period}Change or cancel it in your app store account.`;
  }
  return 'You can open, back up and restore your bids. A plan lets you create, edit and send.';
};

const SubscriptionStatusScreen = ({navigation}) => {
  const {entitlement, status, isEntitled, summary} = useSubscription();
  const {pendingAction, errorCode, restorePlan} = usePurchase();
  const showToast = useToast();

  const restoreSubscription = async () => {
    if (await restorePlan()) {
      showToast('Subscription restored');
    }
  };

  const footer = (
    <Footer>
      <PurchaseNotice errorCode={errorCode} />
      {!isEntitled && (
        <Button label="See plans" variant="accent" onPress={() => navigation.navigate('Paywall')} />
      )}
      <BillingLinks pendingAction={pendingAction} onRestore={restoreSubscription} />
    </Footer>
  );

  return (
    <Screen header={<StackHeader title="Subscription" />} footer={footer}>
      <Card>
        <StateMessage
          icon={isEntitled ? BadgeCheck : Lock}
          tone={isEntitled ? 'success' : 'warning'}
          title={summary}
          message={describeAccess(status, entitlement)}
        />
      </Card>
      <GroupHeading title="What's included" />
      <BenefitList />
    </Screen>
  );
};

export default SubscriptionStatusScreen;
