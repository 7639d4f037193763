/**
 * A manifest records which version of each entity a backup holds. Versions are compared for
 * equality and never with a clock, so an edit during an upload or a wrong date hides no change.
 */
export const buildManifest = ({profile, settings, bids}) => ({
  profileUpdatedAt: profile.updatedAt,
  settingsUpdatedAt: settings.updatedAt,
  bidUpdatedAtById: Object.fromEntries(bids.map(bid => [bid.id, bid.updatedAt])),
});

const EMPTY_MANIFEST = {profileUpdatedAt: null, settingsUpdatedAt: null, bidUpdatedAtById: {}};

/** Compares the phone's data with a backup's manifest. Without a manifest, everything is new. */
export const findChanges = ({profile, settings, bids}, manifest = EMPTY_MANIFEST) => {
  const {profileUpdatedAt, settingsUpdatedAt, bidUpdatedAtById} = manifest;
  const isInManifest = bid => bid.id in bidUpdatedAtById;

  const changedBids = bids.filter(bid => bid.updatedAt !== bidUpdatedAtById[bid.id]);
  const addedBidCount = changedBids.filter(bid => !isInManifest(bid)).length;
  const deletedBidCount = Object.keys(bidUpdatedAtById).length + addedBidCount - bids.length;
  const isProfileChanged = profile !== null && profile.updatedAt !== profileUpdatedAt;
  const areSettingsChanged = settings.updatedAt !== settingsUpdatedAt;

  const changeTimes = [
    ...changedBids.map(bid => (isInManifest(bid) ? bid.updatedAt : bid.createdAt)),
    ...(isProfileChanged ? [profile.updatedAt] : []),
    ...(areSettingsChanged ? [settings.updatedAt] : []),
  ];

  return {
    hasChanges: changeTimes.length > 0 || deletedBidCount > 0,
    changedBidCount: changedBids.length,
    deletedBidCount,
    isProfileChanged,
    areSettingsChanged,
    // Null when the only changes are deletions, which leave no timestamp.
    oldestChangeAt: changeTimes.sort()[0] ?? null,
  };
};
