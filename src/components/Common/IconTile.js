import {StyleSheet, View} from 'react-native';
import useThemedStyles from '~hooks/ui/useThemedStyles';
import {radii} from '~theme';
import Icon from './Icon';

const IconTile = ({icon, color}) => {
  const styles = useThemedStyles(createStyles);

  return (
    <View style={styles.tile}>
      <Icon icon={icon} color={color} />
    </View>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    tile: {
      alignItems: 'center',
      backgroundColor: colors.surfaceMuted,
      borderRadius: radii.button,
      height: 40,
      justifyContent: 'center',
      width: 40,
    },
  });

export default IconTile;
