import Svg, {Path, Rect} from 'react-native-svg';
import {lightPalette} from '~theme';

const {accent, primary} = lightPalette;

const AppMark = () => (
  <Svg aria-hidden width={32} height={32} viewBox="0 0 48 48">
    <Rect width={48} height={48} rx={11} fill={accent} />
    <Path d="M19 30 38 10" stroke={primary} strokeWidth={3.6} strokeLinecap="round" />
    <Path d="M14 32a5 5 0 0 1 10 0z" fill={primary} />
    <Rect x={7} y={32} width={28} height={6} rx={3} fill={primary} />
  </Svg>
);

export default AppMark;
