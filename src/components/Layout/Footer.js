import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import useThemedStyles from '~hooks/ui/useThemedStyles';
import {spacing} from '~theme';

/** The bar that holds a screen's main action within thumb reach. */
const Footer = viewProps => {
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.footer, {paddingBottom: insets.bottom + spacing.sm}]} {...viewProps} />
  );
};

const createStyles = colors =>
  StyleSheet.create({
    footer: {
      backgroundColor: colors.surface,
      borderTopColor: colors.border,
      borderTopWidth: 1,
      boxShadow: `0 -2px 8px ${colors.shadow}`,
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      paddingTop: spacing.md,
    },
  });

export default Footer;
