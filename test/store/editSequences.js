// Random sequences of the edits that screens make. An edit is plain data, so that fast-check can
// shrink and print it; `applyEdit` dispatches it.
import fc from 'fast-check';
import {TEST_NOW} from '~dev/builders';
import {SAMPLE_IMAGE_URI} from '~dev/fakes/sampleImage';
import {deleteBid} from '~redux/reducers/bidsSlice';
import {
  createBid,
  duplicateBid,
  editBid,
  markBidSent,
  setBidStatus,
  snoozeBid,
  undoBidSend,
  updateBidPrices,
} from '~redux/reducers/bidThunks';
import {saveProfile} from '~redux/reducers/companyProfileSlice';
import {updateSettings} from '~redux/reducers/settingsSlice';
import defaultRates from '~test/fixtures/default-rates.json';
import {FORMAT_1_DATA} from '~test/fixtures/format1';
import {getUserData} from './launchStore';

const SECTIONS = FORMAT_1_DATA.bids.flatMap(bid => bid.sections);

const APP_ACTION_CREATORS = {createBid, saveProfile, updateSettings};
const BID_ACTION_CREATORS = {
  deleteBid,
  duplicateBid,
  editBid,
  undoBidSend,
  markBidSent,
  setBidStatus,
  snoozeBid,
  updateBidPrices,
};

const createRecord = model => fc.record(model, {noNullPrototype: true});

const textArbitrary = fc.oneof(fc.string(), fc.string({unit: 'grapheme'}));
const nameArbitrary = textArbitrary.map(suffix => `A${suffix}`);
const centsArbitrary = fc.nat(100_000);
const percentArbitrary = fc.nat(10_000).map(hundredths => hundredths / 100);

const profileFieldsArbitrary = createRecord({
  name: nameArbitrary,
  phone: textArbitrary,
  email: fc.constantFrom('', 'office@example.com'),
  licenseNo: textArbitrary,
  addressLines: fc.array(textArbitrary, {maxLength: 2}),
  logoLocalUri: fc.constantFrom(null, SAMPLE_IMAGE_URI),
});

const settingsChangesArbitrary = fc.oneof(
  createRecord({markupPct: percentArbitrary, quoteTerms: textArbitrary}),
  centsArbitrary.map(concretePerYdCents => ({rates: {...defaultRates, concretePerYdCents}})),
);

const lineItemArbitrary = createRecord({
  id: fc.uuid({version: 4}),
  name: nameArbitrary,
  quantity: fc.integer({min: 1, max: 400}).map(quarters => quarters / 4),
  unit: textArbitrary,
  unitCostCents: centsArbitrary,
});

const bidChangesArbitrary = fc.oneof(
  createRecord({jobName: textArbitrary, notes: textArbitrary, customerNote: textArbitrary}),
  createRecord({sections: fc.subarray(SECTIONS)}),
  createRecord({
    lineItems: fc.uniqueArray(lineItemArbitrary, {maxLength: 3, selector: item => item.id}),
  }),
  createRecord({
    markupPct: percentArbitrary,
    taxPct: percentArbitrary,
    priceOverrideCents: fc.option(centsArbitrary),
  }),
);

const createEdit = (type, argument = fc.constant(null)) =>
  createRecord({type: fc.constant(type), bidIndex: fc.nat(9), argument});

const editArbitrary = fc.oneof(
  {
    weight: 3,
    arbitrary: createEdit(
      'createBid',
      createRecord({customer: createRecord({name: nameArbitrary})}),
    ),
  },
  {weight: 3, arbitrary: createEdit('editBid', bidChangesArbitrary)},
  createEdit('setBidStatus', fc.constantFrom('active', 'awarded', 'lost')),
  createEdit('markBidSent', fc.constant(TEST_NOW)),
  createEdit('undoBidSend'),
  createEdit('snoozeBid'),
  createEdit('updateBidPrices'),
  createEdit('duplicateBid'),
  createEdit('deleteBid'),
  createEdit('saveProfile', profileFieldsArbitrary),
  createEdit('updateSettings', settingsChangesArbitrary),
);

/** Like Onboarding, each sequence starts by saving a profile. */
export const editSequenceArbitrary = fc
  .tuple(
    createEdit('saveProfile', profileFieldsArbitrary),
    fc.array(editArbitrary, {maxLength: 30, size: 'max'}),
  )
  .map(([firstEdit, edits]) => [firstEdit, ...edits]);

/** An edit of a bid does nothing while the store has no bids. */
export const applyEdit = (store, {type, bidIndex, argument}) => {
  if (APP_ACTION_CREATORS[type]) {
    store.dispatch(APP_ACTION_CREATORS[type](argument));
    return;
  }
  const {bids} = getUserData(store);
  if (bids.length > 0) {
    store.dispatch(BID_ACTION_CREATORS[type](bids[bidIndex % bids.length].id, argument));
  }
};
