import {buildBid, buildLineItem, buildSection} from './builders';

/** A named slab with the usual waste, base and finish. */
export const buildSlab = (name, overrides) =>
  buildSection({id: name, name, wastePct: 10, baseDepthIn: 4, addOns: ['broom'], ...overrides});

export const DRIVEWAY = buildSlab('Driveway', {
  lengthFt: 40.5,
  rebar: {enabled: true, barSize: '#4', spacingIn: 18},
  tearOut: {enabled: true, thicknessIn: 4, areaSqft: null},
});

export const CURVED_WALK = buildSlab('Front walk', {
  shape: 'curved',
  innerRadiusFt: 14,
  outerRadiusFt: 18,
  sweepDeg: 90,
  jointSpacingFt: 5,
});

export const ROUND_PATIO = buildSlab('Fire pit patio', {
  shape: 'circle',
  diameterFt: 16,
  rebar: {enabled: true, barSize: '#3', spacingIn: 18},
  addOns: ['stamped', 'colored', 'sealer'],
});

/** Overrides for `buildBid` or `buildSentBid`: $16,663.90 with the default prices. */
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
  sections: [DRIVEWAY, CURVED_WALK, ROUND_PATIO],
};

export const SAMPLE_BID = buildBid(SAMPLE_JOB);
