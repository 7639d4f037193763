import {subDays} from 'date-fns/subDays';
import {buildBid, buildData, buildLineItem, buildProfile, buildSentBid, TEST_NOW} from './builders';
import {buildSlab, SAMPLE_JOB} from './sampleJob';
import {SAMPLE_LOGO_URI} from './sampleLogo';

// Each row is [customerName, jobName, status, ageDays, lengthFt, widthFt].
const OTHER_JOBS = [
  ['Maple Court HOA', 'Sidewalk replacement', 'draft', 0, 140, 4],
  ['Okafor', 'Back patio', 'active', 2, 28, 18],
  ['Lindqvist', 'Garage slab', 'active', 5, 30, 24],
  ['Muñoz', 'Driveway', 'awarded', 11, 62, 12],
  ['Whitaker', 'Shed pad', 'lost', 12, 12, 10],
  ['Chen', 'RV pad', 'awarded', 13, 40, 14],
];

const getPastTimestamp = (now, dayCount) => subDays(now, dayCount).toISOString();

const buildAgedBid = (fields, timestamp) =>
  fields.status === 'draft'
    ? buildBid({...fields, createdAt: timestamp, updatedAt: timestamp})
    : buildSentBid({...fields, createdAt: timestamp, updatedAt: timestamp, sentAt: timestamp});

/** A company with a logo and seven bids of every status. SAMPLE_JOB is overdue. */
export const buildSampleData = (now = TEST_NOW) =>
  buildData({
    profile: buildProfile({logoLocalUri: SAMPLE_LOGO_URI}),
    settings: {hasReviewedPrices: true, hasReviewedProductionRates: true},
    bids: [
      buildAgedBid(SAMPLE_JOB, getPastTimestamp(now, 8)),
      ...OTHER_JOBS.map(([customerName, jobName, status, ageDays, lengthFt, widthFt]) =>
        buildAgedBid(
          {
            number: 50 - ageDays,
            customer: {name: customerName},
            jobName,
            status,
            sections: [buildSlab(jobName, {lengthFt, widthFt})],
          },
          getPastTimestamp(now, ageDays),
        ),
      ),
    ],
  });

/** Names of about 60 characters and a total of $1,234,567.89, on one overdue bid. */
export const buildLongTextData = (now = TEST_NOW) =>
  buildData({
    profile: buildProfile({
      name: 'Keystone Flatwork, Foundations & Decorative Concrete of Ohio',
      logoLocalUri: SAMPLE_LOGO_URI,
    }),
    bids: [
      buildAgedBid(
        {
          ...SAMPLE_JOB,
          number: 12345,
          customer: {
            ...SAMPLE_JOB.customer,
            name: 'Willowbrook Estates Homeowners Association of Franklin County',
          },
          jobName: 'Clubhouse parking lot, service drive and all of the sidewalks',
          sections: [
            {
              ...SAMPLE_JOB.sections[0],
              name: 'North parking lot between the clubhouse and the tennis courts',
              lengthFt: 1040.375,
              widthFt: 88.5,
            },
          ],
          lineItems: [
            buildLineItem({
              name: 'Right-of-way permit, traffic control and utility locate service',
            }),
          ],
          taxPct: 0,
          priceOverrideCents: 123456789,
        },
        getPastTimestamp(now, 12),
      ),
    ],
  });
