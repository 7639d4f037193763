// Maps the stored slices to rows: one for each bid, one for the logo and one for each other slice.
const SINGLE_ROW_SLICE_NAMES = ['settings', 'profile', 'entitlement', 'backup'];

export const STORED_SLICE_NAMES = [...SINGLE_ROW_SLICE_NAMES, 'bids'];
export const FIXED_ROW_NAMES = [...SINGLE_ROW_SLICE_NAMES, 'logo'];
export const BID_ROW_PREFIX = 'bid/';

const getBidRowName = id => BID_ROW_PREFIX + id;

const getLogo = ({profile}) => profile?.logoLocalUri ?? '';

const listChangedBidIds = (previous, next) => {
  if (previous === next) {
    return [];
  }
  const savedIds = next.ids.filter(id => next.entities[id] !== previous.entities[id]);
  const deletedIds = previous.ids === next.ids ? [] : previous.ids.filter(id => !next.entities[id]);
  return [...savedIds, ...deletedIds];
};

export const listRowNames = slices => [...FIXED_ROW_NAMES, ...slices.bids.ids.map(getBidRowName)];

/** `settings` comes first, so no bid is ever stored ahead of the nextBidNumber that follows it. */
export const listChangedRowNames = (previous, next) => [
  ...SINGLE_ROW_SLICE_NAMES.filter(name => previous[name] !== next[name]),
  ...(getLogo(previous) === getLogo(next) ? [] : ['logo']),
  ...listChangedBidIds(previous.bids, next.bids).map(getBidRowName),
];

/** Returns the text of a row, or null for the row of a deleted bid. */
export const serializeRow = (slices, rowName) => {
  if (rowName.startsWith(BID_ROW_PREFIX)) {
    const bid = slices.bids.entities[rowName.slice(BID_ROW_PREFIX.length)];
    return bid ? JSON.stringify(bid) : null;
  }
  if (rowName === 'logo') {
    return getLogo(slices);
  }
  if (rowName === 'profile' && slices.profile) {
    const {logoLocalUri, ...profileWithoutLogo} = slices.profile;
    return JSON.stringify(profileWithoutLogo);
  }
  return JSON.stringify(slices[rowName]);
};
