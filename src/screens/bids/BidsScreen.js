import {Screen} from '~components/Layout';
import useBidList from '~hooks/bids/useBidList';
import useEntitlementGate from '~hooks/subscription/useEntitlementGate';
import useIsKeyboardVisible from '~hooks/ui/useIsKeyboardVisible';
import useNow from '~hooks/ui/useNow';
import BackupPrompt from './BackupPrompt';
import BidList from './BidList';
import BidsHeader from './BidsHeader';
import LockedNotice from './LockedNotice';
import NoBids from './NoBids';
import NoMatches from './NoMatches';
import SearchHeader from './SearchHeader';
import StatusFilter from './StatusFilter';
import useListCriteria from './useListCriteria';

const BidsScreen = ({navigation}) => {
  const {filter, query, isSearching, setFilter, setQuery, openSearch, resetCriteria} =
    useListCriteria();
  const now = useNow();
  const {bids, summary} = useBidList({filter, query, now});
  const withEntitlement = useEntitlementGate();
  const isTyping = useIsKeyboardVisible() && isSearching;

  // A filter or a search would hide the new draft.
  const createBid = withEntitlement(() => {
    resetCriteria();
    navigation.navigate('BidForm', {});
  });

  const hasBids = summary.bidCount > 0;
  // Above the keyboard, the results need the room more than a filter that is not in use.
  const isFilterVisible = hasBids && !(isTyping && filter === 'all');
  const header = (
    <>
      {isSearching && hasBids ? (
        <SearchHeader query={query} onChangeQuery={setQuery} onClose={resetCriteria} />
      ) : (
        <BidsHeader summary={summary} now={now} onSearch={openSearch} onCreateBid={createBid} />
      )}
      {isFilterVisible && <StatusFilter filter={filter} onChange={setFilter} />}
    </>
  );

  if (!hasBids) {
    return (
      <Screen header={header}>
        <LockedNotice />
        <NoBids onCreateBid={createBid} />
      </Screen>
    );
  }

  if (bids.length === 0) {
    return (
      <Screen header={header}>
        <NoMatches
          filter={filter}
          query={query}
          isCompact={isTyping}
          onClearFilter={() => setFilter('all')}
          onClearQuery={() => setQuery('')}
        />
      </Screen>
    );
  }

  const notices = !isSearching && (
    <>
      <LockedNotice />
      <BackupPrompt />
    </>
  );

  return (
    <Screen header={header} isScrollable={false}>
      <BidList bids={bids} filter={filter} query={query} now={now} notices={notices} />
    </Screen>
  );
};

export default BidsScreen;
