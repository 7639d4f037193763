const createBidsSlice = bids => {
  const entities = {};
  bids.forEach(bid => {
    // Immer skips a frozen object. Otherwise it walks every bid on the first edit.
    entities[bid.id] = Object.freeze(bid);
  });
  return {ids: Object.keys(entities), entities};
};

/** Converts data whose `bids` is an array, as in backups and migrations, to slices of the state. */
export const createSlices = ({profile, settings, bids, backup}) => ({
  profile,
  settings,
  bids: createBidsSlice(bids),
  ...(backup && {backup}),
});
