import {useEffect, useState} from 'react';
import {subscribeToForeground} from '~utils/subscribeToForeground';

const REFRESH_INTERVAL_MS = 60_000;

/** Returns the current time, renewed each minute and when the app returns to the foreground. */
const useNow = () => {
  const [now, setNow] = useState(() => new Date());

  useEffect(() => {
    const refreshNow = () => setNow(new Date());
    const timer = setInterval(refreshNow, REFRESH_INTERVAL_MS);
    const unsubscribe = subscribeToForeground(refreshNow);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, []);

  return now;
};

export default useNow;
