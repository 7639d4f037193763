import {useRef} from 'react';

export const DOUBLE_TAP_INTERVAL_MS = 350;

/** Wraps `onPress` to ignore the second tap of a double tap, and taps while it is still running. */
const useSinglePress = onPress => {
  const isRunning = useRef(false);
  const pressedAtMs = useRef(-Infinity);

  return async () => {
    if (isRunning.current || performance.now() - pressedAtMs.current < DOUBLE_TAP_INTERVAL_MS) {
      return;
    }
    pressedAtMs.current = performance.now();
    isRunning.current = true;
    try {
      await onPress();
    } finally {
      isRunning.current = false;
    }
  };
};

export default useSinglePress;
