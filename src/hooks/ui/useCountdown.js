import {useEffect, useState} from 'react';

const SECOND_MS = 1000;

/** Returns [remainingSeconds, startCountdown(seconds)]. */
const useCountdown = () => {
  const [{endMs, nowMs}, setTimes] = useState({endMs: 0, nowMs: 0});
  const isRunning = nowMs < endMs;

  // Each tick reads the clock, because timers pause while the user is in the mail app.
  useEffect(() => {
    if (isRunning) {
      const timer = setInterval(() => setTimes({endMs, nowMs: Date.now()}), SECOND_MS);
      return () => clearInterval(timer);
    }
  }, [endMs, isRunning]);

  const startCountdown = seconds => {
    const startMs = Date.now();
    setTimes({endMs: startMs + seconds * SECOND_MS, nowMs: startMs});
  };

  return [isRunning ? Math.ceil((endMs - nowMs) / SECOND_MS) : 0, startCountdown];
};

export default useCountdown;
