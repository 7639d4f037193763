import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import {StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import useThemedStyles from '~hooks/useThemedStyles';
import {radii, spacing} from '~theme';
import FadeInView from './FadeInView';
import Icon from './Icon';
import ThemedText from './ThemedText';

// Clears a footer's button and the tab bar.
const BOTTOM_OFFSET = 92;

const Toast = ({message, tone}) => {
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();

  return (
    <FadeInView
      role="alert"
      style={[styles.toast, styles[tone], {bottom: insets.bottom + BOTTOM_OFFSET}]}>
      <Icon icon={tone === 'error' ? CircleAlert : CircleCheck} color="onPrimary" />
      <ThemedText variant="control" color="onPrimary" style={styles.message}>
        {message}
      </ThemedText>
    </FadeInView>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    toast: {
      alignItems: 'center',
      borderRadius: radii.card,
      flexDirection: 'row',
      gap: spacing.sm,
      left: spacing.lg,
      padding: 14,
      pointerEvents: 'none',
      position: 'absolute',
      right: spacing.lg,
    },
    success: {backgroundColor: colors.text},
    error: {backgroundColor: colors.error},
    message: {flex: 1},
  });

export default Toast;
