import {FlashList} from '@shopify/flash-list';
import {useEffect, useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '~theme';
import BidRow from './BidRow';

const getBidId = bid => bid.id;

/** Scrolls back to the top when `filter` or `query` changes. */
const BidList = ({bids, filter, query, now, notices}) => {
  const listRef = useRef(null);

  useEffect(() => {
    listRef.current.scrollToOffset({offset: 0, animated: false});
  }, [filter, query]);

  // With the empty first child, the gap puts space above each notice and none when there is none.
  const header = (
    <View style={styles.notices}>
      <View />
      {notices}
    </View>
  );

  return (
    <FlashList
      ref={listRef}
      data={bids}
      keyExtractor={getBidId}
      renderItem={({item}) => <BidRow bidId={item.id} now={now} />}
      ListHeaderComponent={header}
      contentContainerStyle={styles.content}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      // Otherwise a new bid is inserted above the viewport.
      maintainVisibleContentPosition={{disabled: true}}
    />
  );
};

const styles = StyleSheet.create({
  content: {paddingBottom: spacing.lg, paddingHorizontal: spacing.lg},
  notices: {gap: spacing.md},
});

export default BidList;
