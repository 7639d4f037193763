import {subDays} from 'date-fns/subDays';
import {
  buildBid,
  buildData,
  buildLineItem,
  buildProfile,
  buildSection,
  buildSentBid,
} from '~test/builders';
import {SAMPLE_LOGO_URI} from './sampleLogo';

const buildSlab = (name, overrides) =>
  buildSection({id: name, name, wastePct: 10, baseDepthIn: 4, addOns: ['broom'], ...overrides});

/** A driveway, a curved walk and a round patio: $16,663.90 with the default prices. */
export const SAMPLE_JOB = {
  number: 42,
  jobName: 'Driveway, walk and patio',
  customer: {
    name: 'Alvarez',
    phone: '(614) 555-0177',
    email: 'alvarez@example.com',
    siteAddress: '118 Birch Lane, Columbus, OH',
  },
  taxPct: 6.25,
  lineItems: [buildLineItem()],
  sections: [
    buildSlab('Driveway', {
      lengthFt: 40.5,
      rebar: {enabled: true, barSize: '#4', spacingIn: 18},
      tearOut: {enabled: true, thicknessIn: 4, areaSqft: null},
    }),
    buildSlab('Front walk', {
      shape: 'curved',
      innerRadiusFt: 14,
      outerRadiusFt: 18,
      sweepDeg: 90,
      jointSpacingFt: 5,
    }),
    buildSlab('Fire pit patio', {
      shape: 'circle',
      diameterFt: 16,
      rebar: {enabled: true, barSize: '#3', spacingIn: 18},
      addOns: ['stamped', 'colored', 'sealer'],
    }),
  ],
};

const OTHER_JOBS = [
  {
    name: 'Maple Court HOA',
    jobName: 'Sidewalk replacement',
    status: 'draft',
    ageDays: 0,
    size: [140, 4],
  },
  {name: 'Okafor', jobName: 'Back patio', status: 'active', ageDays: 2, size: [28, 18]},
  {name: 'Lindqvist', jobName: 'Garage slab', status: 'active', ageDays: 5, size: [30, 24]},
  {name: 'Muñoz', jobName: 'Driveway', status: 'awarded', ageDays: 11, size: [62, 12]},
  {name: 'Whitaker', jobName: 'Shed pad', status: 'lost', ageDays: 12, size: [12, 10]},
  {name: 'Chen', jobName: 'RV pad', status: 'awarded', ageDays: 13, size: [40, 14]},
];

const getPastTimestamp = (now, dayCount) => subDays(now, dayCount).toISOString();

const buildAgedBid = (fields, timestamp) =>
  fields.status === 'draft'
    ? buildBid({...fields, createdAt: timestamp, updatedAt: timestamp})
    : buildSentBid({...fields, createdAt: timestamp, updatedAt: timestamp, sentAt: timestamp});

/** A company with a logo and seven bids of every status. SAMPLE_JOB is overdue. */
export const buildSampleData = (now = new Date()) =>
  buildData({
    profile: buildProfile({logoLocalUri: SAMPLE_LOGO_URI}),
    settings: {hasReviewedPrices: true, hasReviewedProductionRates: true},
    bids: [
      buildAgedBid(SAMPLE_JOB, getPastTimestamp(now, 8)),
      ...OTHER_JOBS.map(({name, jobName, status, ageDays, size: [lengthFt, widthFt]}) =>
        buildAgedBid(
          {
            number: 50 - ageDays,
            customer: {name},
            jobName,
            status,
            sections: [buildSlab(jobName, {lengthFt, widthFt})],
          },
          getPastTimestamp(now, ageDays),
        ),
      ),
    ],
  });

/** Names of 60 characters and a total of $1,234,567.89, on one overdue bid. */
export const buildLongTextData = (now = new Date()) =>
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
