import {useWindowDimensions} from 'react-native';
import {MAX_FONT_SCALE} from '~theme';

/** The factor by which the system's text size setting scales the app's text. */
const useFontScale = () => Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);

export default useFontScale;
