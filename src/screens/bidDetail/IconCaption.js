import {StyleSheet, View} from 'react-native';
import {Icon, ThemedText} from '~components/Common';
import {sizes, spacing} from '~theme';

const IconCaption = ({icon, text}) => (
  <View style={styles.row}>
    <Icon icon={icon} color="textSecondary" size={sizes.smallIcon} />
    <ThemedText variant="caption" color="textSecondary" style={styles.text}>
      {text}
    </ThemedText>
  </View>
);

const styles = StyleSheet.create({
  row: {alignItems: 'center', flexDirection: 'row', flexShrink: 1, gap: spacing.inline},
  text: {flexShrink: 1},
});

export default IconCaption;
