import CircleAlert from 'lucide-react-native/icons/circle-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {StyleSheet, View} from 'react-native';
import {SafeAreaInsetsContext, useSafeAreaInsets} from 'react-native-safe-area-context';
import {Notice} from '~components/Common';
import {formatCount} from '~domain/numbers';
import useStorageStatus from '~hooks/storage/useStorageStatus';
import useThemedStyles from '~hooks/ui/useThemedStyles';
import {spacing} from '~theme';

/** Shows the most urgent storage problem above `children`, where it covers no control. */
const StorageNotices = ({children}) => {
  const {hasWriteError, unreadableBidCount, dismissUnreadableBids} = useStorageStatus();
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const hasNotice = hasWriteError || unreadableBidCount > 0;

  return (
    <>
      {hasNotice && (
        <View role="alert" style={[styles.band, {paddingTop: insets.top + spacing.xs}]}>
          {hasWriteError ? (
            <Notice
              tone="error"
              icon={CircleAlert}
              title="Changes not saved yet"
              message="Your phone may be full. Leave Bullfloat open while it keeps trying."
            />
          ) : (
            <Notice
              tone="warning"
              icon={TriangleAlert}
              title={`${formatCount(unreadableBidCount, 'bid')} didn't open`}
              message="Nothing has been erased. Backup & Restore, in Settings, may have a good copy."
              onDismiss={dismissUnreadableBids}
            />
          )}
        </View>
      )}
      {/* The notice already clears the status bar, so the header below it must not. */}
      <SafeAreaInsetsContext value={hasNotice ? {...insets, top: 0} : insets}>
        {children}
      </SafeAreaInsetsContext>
    </>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    band: {
      backgroundColor: colors.header,
      paddingBottom: spacing.xs,
      paddingHorizontal: spacing.lg,
    },
  });

export default StorageNotices;
