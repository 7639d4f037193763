import {View} from 'react-native';
import ThemedText from './ThemedText';

/** A figure over its caption, read as one phrase: "77 sticks". */
const Metric = ({value, label, isOnHeader = false}) => (
  <View accessible role="group" aria-label={`${value} ${label}`}>
    <ThemedText variant="heading" color={isOnHeader ? 'onHeader' : 'text'}>
      {value}
    </ThemedText>
    <ThemedText variant="caption" color={isOnHeader ? 'onHeaderSecondary' : 'textSecondary'}>
      {label}
    </ThemedText>
  </View>
);

export default Metric;
