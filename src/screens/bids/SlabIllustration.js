import {StyleSheet, View} from 'react-native';
import Svg, {Ellipse, G, Path} from 'react-native-svg';
import useTheme from '~hooks/ui/useTheme';
import {lightPalette} from '~theme';

const SLAB_PATH = 'M110 30l84 36-84 36-84-36z';
const RIGHT_FORM_PATH = 'M194 66l-84 36v12l84-36z';

/** A slab in its forms, with a bull float on top. */
const SlabIllustration = () => {
  const {colors} = useTheme();

  return (
    <View style={styles.frame}>
      <Svg
        aria-hidden
        width="100%"
        height="100%"
        viewBox="0 0 220 130"
        style={StyleSheet.absoluteFill}>
        <Ellipse cx={110} cy={80} rx={106} ry={46} fill={colors.surfaceMuted} />
        <Path d={SLAB_PATH} fill={colors.slab} />
        <Path d={SLAB_PATH} fill={colors.inputBorder} opacity={0.16} />
        <Path d="M26 66l84 36v12L26 78z" fill={colors.accent} />
        <Path d={RIGHT_FORM_PATH} fill={colors.accent} />
        <Path d={RIGHT_FORM_PATH} fill={lightPalette.joint} opacity={0.45} />
        <Path
          d="M68 48l84 36M152 48 68 84"
          stroke={colors.inputBorder}
          strokeWidth={1.5}
          strokeDasharray="4 3"
        />
        <G stroke={colors.text} strokeLinecap="round">
          <Path d="M44 68v24M92 89v24M128 89v24M176 68v24" strokeWidth={4} />
          <Path d="M126 56l30 13" strokeWidth={7} />
          <Path d="M141 61 192 8" strokeWidth={3} />
        </G>
      </Svg>
    </View>
  );
};

const styles = StyleSheet.create({
  // It takes only the height that is left, so that a small phone still shows the button below.
  frame: {flexGrow: 1, height: 72, maxHeight: 130, width: 220},
});

export default SlabIllustration;
