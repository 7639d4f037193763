import {useMemo} from 'react';
import {buildQuote} from '~domain/quote';
import useCompanyProfile from '~hooks/settings/useCompanyProfile';
import useSettings from '~hooks/settings/useSettings';
import useNow from '~hooks/ui/useNow';

/** Returns the bid's `quote`, and the time `quotedAt` that a send must store to match its dates. */
const useQuote = bid => {
  const {profile} = useCompanyProfile();
  const {settings} = useSettings();
  const now = useNow();
  const quote = useMemo(
    () => buildQuote(bid, {profile, settings, now}),
    [bid, profile, settings, now],
  );

  return {quote, quotedAt: now};
};

export default useQuote;
