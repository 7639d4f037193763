import {StyleSheet, View} from 'react-native';
import Svg, {Circle} from 'react-native-svg';
import {ThemedText} from '~components/Common';
import useTheme from '~hooks/ui/useTheme';

const SIZE = 58;
const STROKE_WIDTH = 6;
const CENTER = SIZE / 2;
const RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE_PROPS = {cx: CENTER, cy: CENTER, r: RADIUS, fill: 'none', strokeWidth: STROKE_WIDTH};

const WinRateRing = ({winRatePct}) => {
  const {colors} = useTheme();

  return (
    <View style={styles.ring}>
      <Svg aria-hidden width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
        <Circle {...CIRCLE_PROPS} stroke={colors.headerLine} />
        {winRatePct > 0 && (
          <Circle
            {...CIRCLE_PROPS}
            stroke={colors.accent}
            strokeDasharray={[(CIRCUMFERENCE * winRatePct) / 100, CIRCUMFERENCE]}
            strokeLinecap="round"
            transform={`rotate(-90 ${CENTER} ${CENTER})`}
          />
        )}
      </Svg>
      {/* The ring has a fixed size, which "100%" fills. */}
      <ThemedText variant="strong" color="onHeader" maxFontSizeMultiplier={1.1}>
        {winRatePct === null ? '—' : `${winRatePct}%`}
      </ThemedText>
    </View>
  );
};

const styles = StyleSheet.create({
  ring: {alignItems: 'center', height: SIZE, justifyContent: 'center', width: SIZE},
});

export default WinRateRing;
