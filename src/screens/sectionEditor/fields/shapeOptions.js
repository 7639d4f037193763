import Circle from 'lucide-react-native/icons/circle';
import RectangleHorizontal from 'lucide-react-native/icons/rectangle-horizontal';
import Spline from 'lucide-react-native/icons/spline';
import Svg, {Path} from 'react-native-svg';

/** Creates an icon on Lucide's 24 px grid and with its stroke, for a shape that Lucide lacks. */
const createIcon =
  path =>
  ({color, size, ...svgProps}) => (
    <Svg width={size} height={size} viewBox="0 0 24 24" {...svgProps}>
      <Path d={path} fill="none" stroke={color} strokeWidth={2} strokeLinejoin="round" />
    </Svg>
  );

export const SHAPE_OPTIONS = [
  {value: 'rect', label: 'Rectangle', icon: RectangleHorizontal},
  {value: 'circle', label: 'Circle', icon: Circle},
  {value: 'curved', label: 'Curved', icon: Spline},
  {value: 'l_shape', label: 'L-shape', icon: createIcon('M3 4H21V12H12V20H3Z')},
  {value: 'tapered', label: 'Flared', icon: createIcon('M3 8.5L21 4V20L3 15.5Z')},
  {value: 'rect_with_cutout', label: 'Pool deck', icon: createIcon('M2 4H22V20H2ZM7 9H17V15H7Z')},
];
