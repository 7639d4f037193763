import {useKeyboardState} from 'react-native-keyboard-controller';

const useIsKeyboardVisible = () => useKeyboardState(keyboard => keyboard.isVisible);

export default useIsKeyboardVisible;
