import {StyleSheet, View} from 'react-native';
import useThemedStyles from '~hooks/ui/useThemedStyles';
import {radii, spacing} from '~theme';

/** The lighter box of figures inside a header. */
const HeaderPanel = ({style, ...viewProps}) => {
  const styles = useThemedStyles(createStyles);

  return <View style={[styles.panel, style]} {...viewProps} />;
};

const createStyles = colors =>
  StyleSheet.create({
    panel: {
      backgroundColor: colors.headerPanel,
      borderRadius: radii.button,
      marginBottom: spacing.xs,
      paddingHorizontal: spacing.panel,
      paddingVertical: spacing.md,
    },
  });

export default HeaderPanel;
