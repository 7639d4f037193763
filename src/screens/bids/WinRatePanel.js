import {StyleSheet, View} from 'react-native';
import {Metric, ThemedText} from '~components/Common';
import {HeaderPanel} from '~components/Layout';
import {BID_STATUS_LABELS} from '~domain/bidList';
import {formatNumber} from '~domain/numbers';
import useThemedStyles from '~hooks/ui/useThemedStyles';
import {spacing} from '~theme';
import WinRateRing from './WinRateRing';

const COUNTED_STATUSES = ['active', 'awarded', 'lost'];

const WinRatePanel = ({summary: {winRatePct, countByStatus}}) => {
  const styles = useThemedStyles(createStyles);
  const winRateLabel = winRatePct === null ? 'No win rate yet' : `Win rate ${winRatePct}%`;

  return (
    <HeaderPanel style={styles.panel}>
      <View accessible role="group" aria-label={winRateLabel} style={styles.winRate}>
        <WinRateRing winRatePct={winRatePct} />
        <View style={styles.caption}>
          <ThemedText variant="caption" color="onHeaderSecondary">
            {'Win\nrate'}
          </ThemedText>
        </View>
      </View>
      <View style={styles.counts}>
        {COUNTED_STATUSES.map(status => (
          <Metric
            key={status}
            value={formatNumber(countByStatus[status])}
            label={BID_STATUS_LABELS[status]}
            isOnHeader
          />
        ))}
      </View>
    </HeaderPanel>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    // With large text on a narrow phone, the counts wrap below the ring.
    panel: {
      alignItems: 'center',
      flexDirection: 'row',
      flexWrap: 'wrap',
      paddingRight: 0,
      rowGap: spacing.sm,
    },
    winRate: {alignItems: 'center', flexDirection: 'row', flexGrow: 1, gap: spacing.sm},
    caption: {
      borderRightColor: colors.headerLine,
      borderRightWidth: 1,
      flexGrow: 1,
      paddingRight: spacing.sm,
    },
    counts: {flexDirection: 'row', flexGrow: 6, gap: spacing.xs, justifyContent: 'space-evenly'},
  });

export default WinRatePanel;
