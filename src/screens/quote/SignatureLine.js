import {StyleSheet, View} from 'react-native';
import {ThemedText} from '~components/Common';
import {lightPalette, spacing} from '~theme';

const SignatureLine = ({labels}) => (
  <View style={styles.row}>
    {['name', 'date'].map(field => (
      <View key={field} style={[styles.field, styles[field]]}>
        <ThemedText variant="caption" color="textSecondary">
          {labels[field]}
        </ThemedText>
      </View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.lg, marginTop: 36},
  field: {borderTopColor: lightPalette.primary, borderTopWidth: 1, paddingTop: spacing.xs},
  name: {flex: 2},
  date: {flex: 1},
});

export default SignatureLine;
