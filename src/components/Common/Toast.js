import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import {StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import useTheme from '~hooks/ui/useTheme';
import {radii, sizes, spacing} from '~theme';
import FadeInView from './FadeInView';
import Icon from './Icon';
import ThemedText from './ThemedText';

// It lies over the header, where no keyboard hides it and it covers no result or main action.
const Toast = ({message, tone}) => {
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <FadeInView
      role="alert"
      style={[styles.toast, {backgroundColor: colors[`${tone}Tint`], top: insets.top}]}>
      <Icon icon={tone === 'error' ? CircleAlert : CircleCheck} color={tone} />
      <ThemedText variant="strong" color={tone} style={styles.message}>
        {message}
      </ThemedText>
    </FadeInView>
  );
};

const styles = StyleSheet.create({
  toast: {
    alignItems: 'center',
    borderRadius: radii.card,
    flexDirection: 'row',
    gap: spacing.sm,
    left: spacing.lg,
    minHeight: sizes.control + spacing.xs,
    padding: spacing.md,
    pointerEvents: 'none',
    position: 'absolute',
    right: spacing.lg,
  },
  message: {flex: 1},
});

export default Toast;
