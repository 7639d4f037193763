import CircleCheck from 'lucide-react-native/icons/circle-check';
import {StyleSheet, View} from 'react-native';
import {Icon, ThemedText} from '~components/Common';
import {spacing} from '~theme';

const BENEFITS = [
  'Concrete, rebar and labor worked out',
  'Quotes with your logo, sent on site',
  'Reminders so no bid goes cold',
  'Works with no signal',
];

const BenefitList = () => (
  <View style={styles.list}>
    {BENEFITS.map(benefit => (
      <View key={benefit} style={styles.row}>
        <Icon icon={CircleCheck} color="accentIcon" />
        <ThemedText style={styles.text}>{benefit}</ThemedText>
      </View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  list: {gap: spacing.md, marginBottom: spacing.sm, padding: spacing.xs},
  row: {flexDirection: 'row', gap: spacing.sm},
  text: {flex: 1},
});

export default BenefitList;
