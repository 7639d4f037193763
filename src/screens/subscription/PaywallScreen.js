import X from 'lucide-react-native/icons/x';
import {useEffect, useState} from 'react';
import {Button, IconButton, ThemedText} from '~components/Common';
import {BrandHeader, Footer, Screen} from '~components/Layout';
import {TRIAL_DAYS} from '~domain/subscription/entitlement';
import {describePlanTerms} from '~domain/subscription/plans';
import usePlans from '~hooks/subscription/usePlans';
import usePurchase from '~hooks/subscription/usePurchase';
import useSubscription from '~hooks/subscription/useSubscription';
import BillingLinks from './BillingLinks';
import PlanOptions from './PlanOptions';
import PurchaseNotice from './PurchaseNotice';

const OFFER_HEADING = {
  title: 'Bid it before you leave the site',
  subtitle: `Your first ${TRIAL_DAYS} days are free.`,
};

const LAPSED_SUBTITLE = 'Your bids are safe. A plan lets you create, edit and send again.';

const LAPSED_HEADINGS = {
  trialEnded: {title: 'Your free trial has ended', subtitle: LAPSED_SUBTITLE},
  expired: {title: 'Your subscription has ended', subtitle: LAPSED_SUBTITLE},
};

const PaywallScreen = ({navigation}) => {
  const {status, isEntitled} = useSubscription();
  const {loadPlans, ...planList} = usePlans();
  const {pendingAction, errorCode, buyPlan, restorePlan} = usePurchase();
  const [selectedPlanId, setSelectedPlanId] = useState(null);
  const plan = planList.plans.find(({id}) => id === selectedPlanId) ?? planList.plans[0];

  // A purchase, a restore and a refresh in the background all end here.
  useEffect(() => {
    if (isEntitled) {
      navigation.goBack();
    }
  }, [isEntitled, navigation]);

  const header = (
    <BrandHeader
      {...(LAPSED_HEADINGS[status] ?? OFFER_HEADING)}
      action={<IconButton label="Close" icon={X} variant="header" onPress={navigation.goBack} />}
    />
  );

  const footer = (
    <Footer>
      <PurchaseNotice errorCode={errorCode} />
      {plan && (
        <>
          <ThemedText variant="caption" color="textSecondary" align="center">
            {describePlanTerms(plan)}
          </ThemedText>
          <Button
            label={plan.trialDays > 0 ? 'Start free trial' : 'Subscribe'}
            variant="accent"
            isBusy={pendingAction === 'purchase'}
            isDisabled={pendingAction !== null}
            onPress={() => buyPlan(plan.id)}
          />
        </>
      )}
      {!plan && !planList.isLoading && <Button label="Try again" onPress={loadPlans} />}
      <BillingLinks pendingAction={pendingAction} onRestore={restorePlan} />
    </Footer>
  );

  return (
    <Screen header={header} footer={footer}>
      <PlanOptions {...planList} selectedPlan={plan} onSelect={setSelectedPlanId} />
    </Screen>
  );
};

export default PaywallScreen;
