import {calculateBidQuantities} from '../estimate/quantities';
import {createSectionDefaults} from '../sections';
import {priceQuickBid} from './price';

const getSides = ({mode, areaSqft, lengthFt, widthFt}) =>
  mode === 'area'
    ? {lengthFt: Math.sqrt(areaSqft), widthFt: Math.sqrt(areaSqft), isMeasured: false}
    : {lengthFt, widthFt};

const buildSlab = (job, settings) => ({
  ...createSectionDefaults('flatwork', settings),
  ...getSides(job),
});

/** Returns the concrete to order, with the thickness and waste that it assumes. */
export const calculateOrder = (job, settings) => {
  const slab = buildSlab(job, settings);
  const {concreteOrderYd} = calculateBidQuantities([slab], settings.rates);
  return {concreteOrderYd, thicknessIn: slab.thicknessIn, wastePct: slab.wastePct};
};

/** Returns the fields of a new draft at the Quick Bid's price. `rate` is absent without job types. */
export const buildQuickBidDraft = (job, {rate, customerName, sectionId, settings}) => {
  const {jobType = '', addOns = []} = rate ?? {};

  return {
    customer: {name: customerName},
    jobName: jobType,
    sections: [{...buildSlab(job, settings), id: sectionId, name: jobType, addOns}],
    priceOverrideCents: priceQuickBid(job, settings.rates.minimumJobCents).totalCents,
  };
};
