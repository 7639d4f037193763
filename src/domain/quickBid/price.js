import {roundHalfUp} from '../numbers';

/** `job` is the output of `quickBidFormSchema`. `totalCents` is before tax. */
export const priceQuickBid = (job, minimumJobCents = 0) => {
  const areaSqft = job.mode === 'area' ? job.areaSqft : job.lengthFt * job.widthFt;
  const areaPriceCents = roundHalfUp(areaSqft * job.pricePerSqftCents);

  return {
    areaSqft,
    pricePerSqftCents: job.pricePerSqftCents,
    totalCents: Math.max(areaPriceCents, minimumJobCents),
    isMinimumCharge: areaPriceCents < minimumJobCents,
  };
};
