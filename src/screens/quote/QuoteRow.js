import {StyleSheet, View} from 'react-native';
import {ThemedText} from '~components/Common';
import SectionThumbnail from '~components/SectionThumbnail';
import {spacing} from '~theme';
import QuoteLine from './QuoteLine';

const DRAWING_SIZE = 40;

const QuoteRow = ({row: {section, title, dimensions, details, price}}) => (
  <View style={styles.row}>
    <View style={styles.drawing}>
      {section && <SectionThumbnail section={section} width={DRAWING_SIZE} height={DRAWING_SIZE} />}
    </View>
    <View style={styles.scope}>
      <QuoteLine
        label={title}
        value={price}
        variant="strong"
        valueVariant={section ? 'strong' : 'caption'}
      />
      {Boolean(dimensions) && <ThemedText variant="caption">{dimensions}</ThemedText>}
      {Boolean(details) && (
        <ThemedText variant="caption" color="textSecondary">
          {details}
        </ThemedText>
      )}
    </View>
  </View>
);

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.md},
  drawing: {width: DRAWING_SIZE},
  scope: {flex: 1},
});

export default QuoteRow;
