import {StyleSheet, View} from 'react-native';
import {ChipGroup} from '~components/Common';
import {BID_STATUS_LABELS} from '~domain/bidList';
import {spacing} from '~theme';

const FILTER_OPTIONS = [
  {value: 'all', label: 'All'},
  {value: 'active', label: BID_STATUS_LABELS.active},
  {value: 'awarded', label: BID_STATUS_LABELS.awarded},
  {value: 'lost', label: BID_STATUS_LABELS.lost},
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
