import {useContext} from 'react';
import {ThemeContext} from '~providers/contexts';

/** Returns {scheme, colors}. */
const useTheme = () => useContext(ThemeContext);

export default useTheme;
