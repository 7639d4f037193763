import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Store from 'lucide-react-native/icons/store';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import {StyleSheet, View} from 'react-native';
import {Spinner, StateMessage} from '~components/Common';
import {calculateSavingPct} from '~domain/subscription/plans';
import useIsCompactScreen from '~hooks/ui/useIsCompactScreen';
import {spacing} from '~theme';
import BenefitList from './BenefitList';
import PlanOption from './PlanOption';

const PlanOptions = ({isLoading, errorCode, plans, selectedPlan, onSelect}) => {
  // On a compact screen the plans come first, or the benefits would push them out of sight.
  const isCompact = useIsCompactScreen();

  if (errorCode === 'offline') {
    return (
      <StateMessage
        icon={WifiOff}
        tone="warning"
        title="You're offline"
        message="Try again when you have a signal."
      />
    );
  }
  if (errorCode) {
    return (
      <StateMessage
        icon={CircleAlert}
        tone="error"
        title="Couldn't load the plans"
        message="The store didn't answer. Try again in a moment."
      />
    );
  }
  if (!isLoading && plans.length === 0) {
    return (
      <StateMessage
        icon={Store}
        title="No plans on offer yet"
        message="You can still open, back up and restore every bid you have."
      />
    );
  }

  return (
    <>
      {!isCompact && <BenefitList />}
      {isLoading ? (
        <Spinner label="Loading plans" />
      ) : (
        <View role="radiogroup" aria-label="Plan" style={styles.plans}>
          {plans.map(plan => (
            <PlanOption
              key={plan.id}
              plan={plan}
              savingPct={calculateSavingPct(plan, plans)}
              isSelected={plan === selectedPlan}
              onSelect={() => onSelect(plan.id)}
            />
          ))}
        </View>
      )}
      {isCompact && <BenefitList />}
    </>
  );
};

const styles = StyleSheet.create({plans: {gap: spacing.md}});

export default PlanOptions;
