import {StyleSheet, View} from 'react-native';
import useTheme from '~hooks/ui/useTheme';
import {radii, spacing} from '~theme';

/** Each category's share of the cost. The rows below it give the same figures as text. */
const CostBar = ({categories}) => {
  const {colors} = useTheme();

  return (
    <View aria-hidden style={styles.bar}>
      {categories
        .filter(({totalCents}) => totalCents > 0)
        .map(({category, totalCents}) => (
          <View
            key={category}
            style={[
              styles.segment,
              {backgroundColor: colors.costCategories[category], flexGrow: totalCents},
            ]}
          />
        ))}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    borderRadius: radii.round,
    flexDirection: 'row',
    gap: 2,
    marginBottom: spacing.xs,
    overflow: 'hidden',
  },
  segment: {height: 14, minWidth: 3},
});

export default CostBar;
