import {StyleSheet, View} from 'react-native';
import useTheme from '~hooks/ui/useTheme';
import {radii, sizes} from '~theme';
import Icon from './Icon';

/** An icon on a tinted disc. `tone` is 'neutral', 'info', 'success', 'warning' or 'error'. */
const ToneIcon = ({icon, tone}) => {
  const {colors} = useTheme();

  return (
    <View style={[styles.disc, {backgroundColor: colors[`${tone}Tint`]}]}>
      <Icon icon={icon} color={tone} size={sizes.largeIcon} />
    </View>
  );
};

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    borderRadius: radii.round,
    height: 56,
    justifyContent: 'center',
    width: 56,
  },
});

export default ToneIcon;
