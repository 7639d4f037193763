import {StyleSheet, View} from 'react-native';
import {Icon, ThemedText, Touchable} from '~components/Common';
import useThemedStyles from '~hooks/ui/useThemedStyles';
import {spacing} from '~theme';

const BottomTabs = ({state, descriptors, navigation, insets}) => {
  const styles = useThemedStyles(createStyles);

  return (
    <View role="tablist" style={[styles.bar, {paddingBottom: Math.max(insets.bottom, spacing.sm)}]}>
      {state.routes.map((route, index) => {
        const {title, icon} = descriptors[route.key].options;
        const isSelected = index === state.index;
        const color = isSelected ? 'text' : 'textSecondary';
        return (
          <Touchable
            key={route.key}
            role="tab"
            label={title}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(route.name)}
            style={styles.tab}>
            {isSelected && <View style={styles.indicator} />}
            <Icon icon={icon} color={color} size={22} />
            <ThemedText variant={isSelected ? 'badge' : 'tab'} color={color}>
              {title}
            </ThemedText>
          </Touchable>
        );
      })}
    </View>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    bar: {
      backgroundColor: colors.surface,
      borderTopColor: colors.border,
      borderTopWidth: 1,
      flexDirection: 'row',
    },
    tab: {alignItems: 'center', flex: 1, gap: spacing.xs, paddingTop: 10},
    indicator: {
      backgroundColor: colors.accent,
      borderBottomLeftRadius: 3,
      borderBottomRightRadius: 3,
      height: 3,
      position: 'absolute',
      top: 0,
      width: 72,
    },
  });

export default BottomTabs;
