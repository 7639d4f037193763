import {useEffect, useState} from 'react';
import {DOUBLE_TAP_INTERVAL_MS} from './useSinglePress';

/** Whether `value` first rendered so recently that a tap may be the second of a double tap. */
const useIsRecentlyChanged = value => {
  const [debouncedValue, setDebouncedValue] = useState(null);

  useEffect(() => {
    const timer = setTimeout(() => setDebouncedValue(value), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [value]);

  return value !== debouncedValue;
};

export default useIsRecentlyChanged;
