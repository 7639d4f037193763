// Random sequences of the edits that screens make. An edit is plain data, so that fast-check can
// shrink and print it; `applyEdit` dispatches it.
import fc from 'fast-check';
import {SAMPLE_IMAGE_URI} from '~dev/fakes/sampleImage';
import {deleteBid} from '~redux/reducers/bidsSlice';
import {
  createBid,
  duplicateBid,
  editBid,
  undoBidSend,
  markBidSent,
  setBidStatus,
  snoozeBid,
  updateBidPrices,
} from '~redux/reducers/bidThunks';
import {saveProfile} from '~redux/reducers/companyProfileSlice';
import {updateSettings} from '~redux/reducers/settingsSlice';
import {TEST_NOW} from './builders';
import defaultRates from './fixtures/default-rates.json';
import {FORMAT_1_DATA} from './fixtures/format1';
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

const text = fc.oneof(fc.string(), fc.string({unit: 'grapheme'}));
const name = text.map(suffix => `A${suffix}`);
const cents = fc.nat(100_000);
const percent = fc.nat(10_000).map(hundredths => hundredths / 100);

const profileFields = createRecord({
  name,
  phone: text,
  email: fc.constantFrom('', 'office@example.com'),
  licenseNo: text,
  addressLines: fc.array(text, {maxLength: 2}),
  logoLocalUri: fc.constantFrom(null, SAMPLE_IMAGE_URI),
});

const settingsChanges = fc.oneof(
  createRecord({markupPct: percent, quoteTerms: text}),
  cents.map(concretePerYdCents => ({rates: {...defaultRates, concretePerYdCents}})),
);

const lineItem = createRecord({
  id: fc.uuid({version: 4}),
  name,
  quantity: fc.integer({min: 1, max: 400}).map(quarters => quarters / 4),
  unit: text,
  unitCostCents: cents,
});

const bidChanges = fc.oneof(
  createRecord({jobName: text, notes: text, customerNote: text}),
  createRecord({sections: fc.subarray(SECTIONS)}),
  createRecord({lineItems: fc.uniqueArray(lineItem, {maxLength: 3, selector: item => item.id})}),
  createRecord({markupPct: percent, taxPct: percent, priceOverrideCents: fc.option(cents)}),
);

const createEdit = (type, argument = fc.constant(null)) =>
  createRecord({type: fc.constant(type), bidIndex: fc.nat(9), argument});

const edit = fc.oneof(
  {
    weight: 3,
    arbitrary: createEdit('createBid', createRecord({customer: createRecord({name})})),
  },
  {weight: 3, arbitrary: createEdit('editBid', bidChanges)},
  createEdit('setBidStatus', fc.constantFrom('active', 'awarded', 'lost')),
  createEdit('markBidSent', fc.constant(TEST_NOW)),
  createEdit('undoBidSend'),
  createEdit('snoozeBid'),
  createEdit('updateBidPrices'),
  createEdit('duplicateBid'),
  createEdit('deleteBid'),
  createEdit('saveProfile', profileFields),
  createEdit('updateSettings', settingsChanges),
);

/** Like Onboarding, each sequence starts by saving a profile. */
export const editSequenceArbitrary = fc
  .tuple(createEdit('saveProfile', profileFields), fc.array(edit, {maxLength: 30, size: 'max'}))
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
