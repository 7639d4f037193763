import {StyleSheet, View} from 'react-native';
import useThemedStyles from '~hooks/ui/useThemedStyles';
import {radii, spacing} from '~theme';

const Card = ({style, ...viewProps}) => {
  const styles = useThemedStyles(createStyles);

  return <View style={[styles.card, style]} {...viewProps} />;
};

const createStyles = colors =>
  StyleSheet.create({
    card: {
      backgroundColor: colors.surface,
      borderColor: colors.border,
      borderRadius: radii.card,
      borderWidth: 1,
      boxShadow: `0 1px 4px ${colors.shadow}`,
      gap: spacing.md,
      padding: spacing.lg,
    },
  });

export default Card;
