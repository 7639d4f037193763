import {useWindowDimensions} from 'react-native';
import useFontScale from './useFontScale';

// Below this, a full header and footer would leave the content half of the screen or less.
const MIN_REGULAR_HEIGHT = 700;

/** True on a short phone, and on a regular one with large text. */
const useIsCompactScreen = () => useWindowDimensions().height / useFontScale() < MIN_REGULAR_HEIGHT;

export default useIsCompactScreen;
