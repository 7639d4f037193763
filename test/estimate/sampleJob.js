import coreCases from '../fixtures/totals-core.json';

/** A driveway, a curved walk, a round patio and a permit: $16,663.90 at the default rates. */
export const SAMPLE_BID = coreCases.find(
  ({name}) => name === 'driveway, walk and patio with tax',
).bid;

export const [DRIVEWAY, CURVED_WALK, ROUND_PATIO] = SAMPLE_BID.sections;
