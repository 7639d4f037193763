import {useMemo} from 'react';
import {buildQuote} from '~domain/quote';
import useCompany from './useCompany';
import useNow from './useNow';
import useSettings from './useSettings';

/** Returns the bid's `quote`, and the time `quotedAt` that a send must store to match its dates. */
const useQuote = bid => {
  const {profile} = useCompany();
  const {settings} = useSettings();
  const now = useNow();
  const quote = useMemo(
    () => buildQuote(bid, {profile, settings, now}),
    [bid, profile, settings, now],
  );

  return {quote, quotedAt: now};
};

export default useQuote;
