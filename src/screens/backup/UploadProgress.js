import {StyleSheet, View} from 'react-native';
import {ThemedText} from '~components/Common';
import {formatPercent} from '~domain/numbers';
import useThemedStyles from '~hooks/ui/useThemedStyles';
import {radii, sizes, spacing} from '~theme';

const UploadProgress = ({fraction}) => {
  const styles = useThemedStyles(createStyles);
  const uploadedPct = Math.floor(fraction * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label="Uploading"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={uploadedPct}
      style={styles.container}>
      <View style={styles.track}>
        <View style={[styles.fill, {width: `${uploadedPct}%`}]} />
      </View>
      <ThemedText variant="label" color="textSecondary" align="center">
        {uploadedPct < 100 ? formatPercent(uploadedPct) : 'Finishing'}
      </ThemedText>
    </View>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    // As tall as the button that it replaces, so that the card keeps its height.
    container: {gap: spacing.sm, justifyContent: 'center', minHeight: sizes.control},
    track: {backgroundColor: colors.border, borderRadius: radii.round, overflow: 'hidden'},
    fill: {backgroundColor: colors.primary, borderRadius: radii.round, height: spacing.sm},
  });

export default UploadProgress;
