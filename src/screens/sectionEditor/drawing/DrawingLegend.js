import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {ThemedText} from '~components/Common';
import {calculateSectionQuantities} from '~domain/estimate';
import {formatNumber} from '~domain/numbers';
import useTheme from '~hooks/ui/useTheme';
import {spacing} from '~theme';
import {getStrokes} from './strokes';

const VIEW_NAMES = {wall: 'Face of the wall', footing: 'Cross-section', steps: 'Side view'};

const listEntries = section => {
  const {jointFt, rebarFt} = calculateSectionQuantities(section);
  return [
    jointFt > 0
      ? {pathName: 'joints', text: `Joints ${formatNumber(jointFt, 1)} ft`}
      : {text: VIEW_NAMES[section.kind] ?? 'No joints'},
    rebarFt > 0 && {pathName: 'rebar', text: `Rebar ${formatNumber(rebarFt, 0)} ft`},
  ].filter(Boolean);
};

const DrawingLegend = ({section}) => {
  const strokes = getStrokes(useTheme().colors);

  return (
    <View style={styles.legend}>
      {listEntries(section).map(({pathName, text}) => (
        <View key={text} style={styles.entry}>
          {pathName && (
            <Svg aria-hidden width={18} height={4}>
              <Path d="M0 2H18" {...strokes[pathName]} strokeWidth={1.5} />
            </Svg>
          )}
          <ThemedText variant="caption" color="textSecondary">
            {text}
          </ThemedText>
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  legend: {columnGap: spacing.lg, flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center'},
  entry: {alignItems: 'center', flexDirection: 'row', gap: spacing.xs},
});

export default DrawingLegend;
