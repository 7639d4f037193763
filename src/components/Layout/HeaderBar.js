import {StyleSheet, View} from 'react-native';
import {ThemedText} from '~components/Common';
import {sizes, spacing} from '~theme';

const HeaderBar = ({leading, title, titleVariant, subtitle, actions}) => (
  <View style={styles.bar}>
    {leading}
    <View style={styles.texts}>
      <ThemedText role="heading" variant={titleVariant} color="onHeader" numberOfLines={1}>
        {title}
      </ThemedText>
      {Boolean(subtitle) && (
        <ThemedText variant="caption" color="onHeaderSecondary" numberOfLines={leading ? 1 : 2}>
          {subtitle}
        </ThemedText>
      )}
    </View>
    {actions}
  </View>
);

const styles = StyleSheet.create({
  bar: {alignItems: 'center', flexDirection: 'row', gap: spacing.md, minHeight: sizes.touchTarget},
  texts: {flex: 1},
});

export default HeaderBar;
