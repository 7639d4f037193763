import {StyleSheet, View} from 'react-native';
import {spacing} from '~theme';
import IconTile from './IconTile';
import ThemedText from './ThemedText';

/** A `leading` element or else an icon, a title over a subtitle, and a `trailing` element. */
const RowContent = ({icon, leading, title, subtitle, color, trailing}) => (
  <View style={styles.row}>
    {leading ?? (icon && <IconTile icon={icon} color={color} />)}
    <View style={styles.texts}>
      <ThemedText variant="strong" color={color}>
        {title}
      </ThemedText>
      {Boolean(subtitle) && (
        <ThemedText variant="caption" color="textSecondary">
          {subtitle}
        </ThemedText>
      )}
    </View>
    {trailing}
  </View>
);

const styles = StyleSheet.create({
  row: {alignItems: 'center', flexDirection: 'row', gap: spacing.md},
  texts: {flex: 1},
});

export default RowContent;
