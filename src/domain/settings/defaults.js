import {DEFAULT_RATES} from '../estimate';
import {DEFAULT_SECTION_TEMPLATES} from '../sections/templates';

const DEFAULT_QUOTE_TERMS = [
  'The balance is due on the day the work is finished.',
  'All concrete can crack and vary in color; control joints limit cracking but cannot rule it out.',
  'Buried utilities, sprinkler lines, soft ground and landscape repair are not part of this price.',
].join(' ');

/** Starting values for a four-person US crew. */
export const DEFAULT_SETTINGS = {
  rates: DEFAULT_RATES,
  quoteTerms: DEFAULT_QUOTE_TERMS,
  quoteValidDays: 30,
  mixPsi: 4000,
  markupPct: 35,
  taxPct: 0,
  depositPct: 10,
  wastePctDefault: 10,
  followUpDays: 7,
  quickRates: [
    {id: 'driveway', jobType: 'Driveway', pricePerSqftCents: 1000, addOns: []},
    {id: 'patio', jobType: 'Patio', pricePerSqftCents: 1100, addOns: []},
    {id: 'sidewalk', jobType: 'Sidewalk', pricePerSqftCents: 1200, addOns: []},
    {id: 'stamped', jobType: 'Stamped', pricePerSqftCents: 1800, addOns: ['stamped']},
    {id: 'garage-slab', jobType: 'Garage slab', pricePerSqftCents: 1000, addOns: []},
  ],
  sectionTemplates: DEFAULT_SECTION_TEMPLATES,
  savedLineItems: [
    {id: 'concrete-pump', name: 'Concrete pump', unit: 'day', unitCostCents: 90000},
    {id: 'skid-steer', name: 'Skid steer', unit: 'day', unitCostCents: 60000},
    {id: 'power-buggy', name: 'Power buggy', unit: 'day', unitCostCents: 17500},
    {id: 'permit', name: 'Permit', unit: 'each', unitCostCents: 15000},
  ],
  nextBidNumber: 1,
  appearance: 'system',
  hasReviewedPrices: false,
  hasReviewedProductionRates: false,
  updatedAt: null,
};
