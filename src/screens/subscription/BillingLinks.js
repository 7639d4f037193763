import {StyleSheet, View} from 'react-native';
import {Button} from '~components/Common';
import useLinks from '~hooks/ui/useLinks';
import useServices from '~hooks/useServices';
import {spacing} from '~theme';

const BillingLinks = ({pendingAction, onRestore}) => {
  const {termsUrl, privacyUrl} = useServices().config;
  const {openUrl} = useLinks();

  return (
    <View style={styles.row}>
      <Button
        label="Restore Purchases"
        variant="link"
        isBusy={pendingAction === 'restore'}
        isDisabled={pendingAction !== null}
        onPress={onRestore}
      />
      {Boolean(termsUrl) && (
        <Button label="Terms" variant="link" onPress={() => openUrl(termsUrl)} />
      )}
      {Boolean(privacyUrl) && (
        <Button label="Privacy" variant="link" onPress={() => openUrl(privacyUrl)} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    columnGap: spacing.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-around',
  },
});

export default BillingLinks;
