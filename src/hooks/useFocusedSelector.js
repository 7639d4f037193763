import {useIsFocused} from '@react-navigation/native';
import {useRef} from 'react';
import {useSelector} from 'react-redux';

/**
 * A `useSelector` for work over every bid. While another screen covers this one, it returns the
 * last result without calling `selector`.
 */
const useFocusedSelector = selector => {
  const isFocused = useIsFocused();
  const lastResult = useRef(undefined);

  return useSelector(state => {
    if (isFocused || lastResult.current === undefined) {
      lastResult.current = selector(state);
    }
    return lastResult.current;
  });
};

export default useFocusedSelector;
