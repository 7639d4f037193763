import {StyleSheet, View} from 'react-native';
import {ChipGroup} from '~components/Common';
import {STATUS_LABELS} from '~domain/bidList';
import {spacing} from '~theme';

const FILTER_OPTIONS = [
  {value: 'all', label: 'All'},
  {value: 'active', label: STATUS_LABELS.active},
  {value: 'awarded', label: STATUS_LABELS.awarded},
  {value: 'lost', label: STATUS_LABELS.lost},
];

const StatusFilter = ({filter, onChange}) => (
  <View style={styles.container}>
    <ChipGroup label="Status" options={FILTER_OPTIONS} value={filter} onChange={onChange} />
  </View>
);

const styles = StyleSheet.create({
  container: {paddingBottom: spacing.xs, paddingHorizontal: spacing.lg, paddingTop: spacing.lg},
});

export default StatusFilter;
