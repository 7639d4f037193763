import {addDays} from 'date-fns/addDays';
import * as v from 'valibot';
import {applyStatus, createDraft} from '~domain/bids';
import {sectionSchema} from '~domain/schemas/section';
import {createSectionDefaults} from '~domain/sections/defaults';
import {DEFAULT_SETTINGS} from '~domain/settings/defaults';

/** The time at which tests start: 10:00 on March 2, 2027, in New York. */
export const TEST_NOW = new Date('2027-03-02T15:00:00.000Z');

export const buildSettings = (overrides = {}) => ({
  ...DEFAULT_SETTINGS,
  ...overrides,
  rates: {...DEFAULT_SETTINGS.rates, ...overrides.rates},
});

export const buildProfile = overrides => ({
  id: 'profile-1',
  name: 'Keystone Flatwork',
  phone: '(614) 555-0142',
  email: 'office@keystone.example',
  licenseNo: '48-20917',
  addressLines: ['2200 Quarry Road', 'Columbus, OH 43204'],
  logoLocalUri: null,
  logoRemoteUrl: null,
  updatedAt: TEST_NOW.toISOString(),
  ...overrides,
});

/**
 * A 30 × 20 ft slab, 4 in thick, without waste or base: $3,420.78 with the default settings. The
 * schema drops the fields that another `kind` or `shape` does not have.
 */
export const buildSection = overrides =>
  v.parse(sectionSchema, {
    ...createSectionDefaults(overrides?.kind ?? 'flatwork', {wastePctDefault: 0}),
    id: 'section-1',
    lengthFt: 30,
    widthFt: 20,
    baseDepthIn: 0,
    ...overrides,
  });

export const buildLineItem = overrides => ({
  id: 'line-item-1',
  name: 'City permit',
  quantity: 1,
  unit: 'each',
  unitCostCents: 15000,
  ...overrides,
});

/** A draft with one `buildSection()`. */
export const buildBid = ({customer, ...overrides} = {}) => ({
  ...createDraft(
    {customer: {name: 'Alvarez', ...customer}, jobName: 'Driveway', sections: [buildSection()]},
    {id: `bid-${overrides.number ?? 1}`, settings: DEFAULT_SETTINGS, now: TEST_NOW},
  ),
  ...overrides,
});

/** A bid that left Draft at `sentAt` with the default settings; active unless `status` is given. */
export const buildSentBid = (overrides = {}) => {
  const context = {settings: DEFAULT_SETTINGS, now: new Date(overrides.sentAt ?? TEST_NOW)};
  const activeBid = applyStatus(buildBid({...overrides, status: 'draft'}), 'active', context);
  const bid = applyStatus(activeBid, overrides.status, context);
  return {...bid, ...overrides, customer: bid.customer};
};

/** An active bid that was sent 8 days before TEST_NOW. */
export const buildOverdueBid = overrides =>
  buildSentBid({sentAt: '2027-02-22T15:00:00.000Z', ...overrides});

/** The `stateBeforeSend` of a bid whose first send the user has not confirmed. */
export const UNSENT_STATE = {
  status: 'draft',
  sentAt: null,
  sentTotalCents: null,
  lastFollowUpAt: null,
};

/** A trial that starts at `now`. */
export const buildEntitlement = (overrides, now = new Date()) => ({
  active: true,
  productId: 'yearly',
  expiresAt: addDays(now, 7).toISOString(),
  inTrial: true,
  ...overrides,
});

/** A trial that ended a day before TEST_NOW. */
export const EXPIRED_TRIAL = buildEntitlement({expiresAt: '2027-03-01T15:00:00.000Z'});

/** What a phone stores. `settings` holds only the values that differ from the defaults. */
export const buildData = ({profile = buildProfile(), settings, bids = []} = {}) => {
  const nextBidNumber = Math.max(0, ...bids.map(bid => bid.number)) + 1;
  return {profile, settings: buildSettings({nextBidNumber, ...settings}), bids};
};
