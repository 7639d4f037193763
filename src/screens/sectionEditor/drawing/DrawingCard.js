import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Card, ThemedText} from '~components/Common';
import {buildOutlineDrawing, buildSectionDrawing} from '~domain/drawing';
import {describeSectionScope} from '~domain/sections';
import {formatList} from '~domain/text';
import {spacing} from '~theme';
import {parseOutline} from '../form/sectionForm';
import Drawing from './Drawing';
import DrawingLegend from './DrawingLegend';
import {getMeasuringGuide} from './measuringGuides';

const DRAWING_HEIGHT = 144;

/** Shows as much as the inputs allow: the whole section, only its outline, or how to measure it. */
const getDrawingContent = ({inputs, output: section}) => {
  if (section) {
    return {
      label: `Drawing: ${describeSectionScope(section).dimensions}`,
      buildDrawing: box => buildSectionDrawing(section, box),
    };
  }
  const outline = parseOutline(inputs);
  if (outline) {
    return {
      label: 'Drawing of the outline',
      tip: 'Check the marked field below',
      buildDrawing: box => buildOutlineDrawing(outline, box),
    };
  }
  const guide = getMeasuringGuide(inputs);
  return {
    label: `Where to measure: ${formatList(Object.values(guide.namesBySide)).toLowerCase()}`,
    tip: guide.tip,
    buildDrawing: box => buildOutlineDrawing(guide.section, box, guide.namesBySide),
  };
};

const DrawingCard = ({form}) => {
  const [width, setWidth] = useState(0);
  const {label, tip, buildDrawing} = getDrawingContent(form);

  return (
    <Card style={styles.card}>
      <View
        accessible
        role="img"
        aria-label={label}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
        style={styles.canvas}>
        {width > 0 && <Drawing drawing={buildDrawing({width, height: DRAWING_HEIGHT})} />}
      </View>
      {form.output ? (
        <DrawingLegend section={form.output} />
      ) : (
        <ThemedText variant="caption" color="textSecondary" align="center">
          {tip}
        </ThemedText>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {gap: spacing.xs, padding: spacing.md},
  canvas: {height: DRAWING_HEIGHT, overflow: 'hidden'},
});

export default DrawingCard;
