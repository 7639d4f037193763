import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import useThemedStyles from '~hooks/ui/useThemedStyles';
import {radii, spacing} from '~theme';

const HeaderFrame = ({children}) => {
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();

  return <View style={[styles.header, {paddingTop: insets.top + spacing.xs}]}>{children}</View>;
};

const createStyles = colors =>
  StyleSheet.create({
    header: {
      backgroundColor: colors.header,
      borderBottomLeftRadius: radii.header,
      borderBottomRightRadius: radii.header,
      gap: spacing.md,
      paddingBottom: spacing.lg,
      paddingHorizontal: spacing.xl,
    },
  });

export default HeaderFrame;
