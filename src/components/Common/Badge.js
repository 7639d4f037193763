import {StyleSheet, View} from 'react-native';
import useTheme from '~hooks/ui/useTheme';
import {radii, spacing} from '~theme';
import Icon from './Icon';
import ThemedText from './ThemedText';

const Badge = ({label, icon, tone}) => {
  const {colors} = useTheme();

  return (
    <View style={[styles.badge, {backgroundColor: colors[`${tone}Tint`]}]}>
      {icon && <Icon icon={icon} color={tone} size={14} />}
      <ThemedText variant="badge" color={tone}>
        {label}
      </ThemedText>
    </View>
  );
};

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    borderRadius: radii.round,
    flexDirection: 'row',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: 3,
  },
});

export default Badge;
