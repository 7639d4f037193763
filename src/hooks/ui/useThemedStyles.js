import {useMemo} from 'react';
import useTheme from './useTheme';

/** `createStyles` takes the theme's colors, and must be defined at module level. */
const useThemedStyles = createStyles => {
  const {colors} = useTheme();
  return useMemo(() => createStyles(colors), [createStyles, colors]);
};

export default useThemedStyles;
