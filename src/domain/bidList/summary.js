import {roundHalfUp} from '../numbers';

/** `winRatePct` is null until a bid has been awarded or lost. */
export const summarizeBids = bids => {
  const countByStatus = {draft: 0, active: 0, awarded: 0, lost: 0};
  let activeTotalCents = 0;
  bids.forEach(({status, totals}) => {
    countByStatus[status] += 1;
    if (status === 'active') {
      activeTotalCents += totals.totalCents;
    }
  });

  const {awarded, lost} = countByStatus;
  const winRatePct = awarded + lost === 0 ? null : roundHalfUp((100 * awarded) / (awarded + lost));
  return {bidCount: bids.length, countByStatus, activeTotalCents, winRatePct};
};
