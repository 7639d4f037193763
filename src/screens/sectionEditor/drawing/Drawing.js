import Svg, {Path, Text} from 'react-native-svg';
import useTheme from '~hooks/ui/useTheme';
import {fonts} from '~theme';
import {getStrokes} from './strokes';

const Drawing = ({drawing: {width, height, paths, labels}}) => {
  const {colors} = useTheme();

  return (
    <Svg aria-hidden width={width} height={height}>
      <Path d={paths.outline} fill={colors.slab} fillRule="evenodd" />
      {Object.entries(getStrokes(colors)).map(([pathName, stroke]) => (
        <Path key={pathName} d={paths[pathName]} fill="none" {...stroke} />
      ))}
      <Path d={paths.barEnds} fill={colors.text} />
      {labels.map(({text, ...layout}, index) => (
        <Text
          key={index}
          {...layout}
          fill={colors.text}
          fontFamily={fonts.semiBold}
          textAnchor="middle">
          {text}
        </Text>
      ))}
    </Svg>
  );
};

export default Drawing;
