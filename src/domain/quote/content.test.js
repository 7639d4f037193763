import fc from 'fast-check';
import {
  buildBid,
  buildLineItem,
  buildProfile,
  buildSentBid,
  buildSettings,
  TEST_NOW,
} from '~dev/builders';
import {SAMPLE_BID, SAMPLE_JOB} from '~dev/sampleJob';
import {buildQuote} from './content';

const buildTestQuote = (bid, context) =>
  buildQuote(bid, {profile: buildProfile(), settings: buildSettings(), now: TEST_NOW, ...context});

const parseCents = amount => Number(amount.replace(/\D/g, ''));

describe('amounts', () => {
  test('prices each section and lists an extra as included', () => {
    const {rows} = buildTestQuote(SAMPLE_BID);

    expect(rows.map(({title, price}) => [title, price])).toEqual([
      ['Driveway', '$11,077.95'],
      ['Front walk', '$1,102.77'],
      ['Fire pit patio', '$3,502.95'],
      ['City permit', 'Included'],
    ]);
  });

  test('states the subtotal, tax, total and deposit', () => {
    expect(buildTestQuote(SAMPLE_BID)).toMatchObject({
      taxLines: [
        {label: 'Subtotal', amount: '$15,683.67'},
        {label: 'Tax (6.25%)', amount: '$980.23'},
      ],
      total: {amount: '$16,663.90'},
      deposit: {label: 'Deposit to schedule (10%)', amount: '$1,666.39'},
    });
  });

  test('has no line for a tax or a deposit of 0', () => {
    expect(buildTestQuote(buildBid({taxPct: 0, depositPct: 0}))).toMatchObject({
      taxLines: [],
      deposit: null,
    });
  });

  test('adds its sections and tax up to its total at any price', () => {
    const property = fc.property(fc.nat(1_000_000_00), priceOverrideCents => {
      const {rows, taxLines, total} = buildTestQuote(
        buildBid({...SAMPLE_JOB, lineItems: [], priceOverrideCents}),
      );
      const amounts = [...rows.map(row => row.price), taxLines[1].amount];

      expect(amounts.reduce((sum, amount) => sum + parseCents(amount), 0)).toBe(
        parseCents(total.amount),
      );
    });

    fc.assert(property);
  });

  test('shows only the total of a bid that has only extras', () => {
    expect(buildTestQuote(buildBid({sections: [], lineItems: [buildLineItem()]}))).toMatchObject({
      scopeHeading: 'Scope of work',
      rows: [{title: 'City permit', price: 'Included'}],
      total: {amount: '$202.50'},
    });
  });
});

describe('dates', () => {
  const RECENT_SEND = {sentAt: '2027-02-20T15:00:00.000Z'};
  const EXPIRED_SEND = {sentAt: '2027-01-05T15:00:00.000Z'};

  test.each([
    ['a draft', buildBid(), 'March 2, 2027', 'April 1, 2027'],
    ['an unchanged active bid', buildSentBid(RECENT_SEND), 'February 20, 2027', 'March 22, 2027'],
    [
      'a changed active bid',
      buildSentBid({...RECENT_SEND, sentTotalCents: 1}),
      'March 2, 2027',
      'April 1, 2027',
    ],
    ['an expired active bid', buildSentBid(EXPIRED_SEND), 'March 2, 2027', 'April 1, 2027'],
    [
      'an awarded bid',
      buildSentBid({...EXPIRED_SEND, status: 'awarded'}),
      'January 5, 2027',
      'February 4, 2027',
    ],
  ])('dates %s as a send would', (_, bid, expectedDate, expectedLastDay) => {
    expect(buildTestQuote(bid)).toMatchObject({
      date: expectedDate,
      validity: `Valid through ${expectedLastDay}`,
    });
  });
});

test('keeps the terms, mix and validity that a bid was sent with', () => {
  const settings = buildSettings({quoteTerms: 'Cash only.', mixPsi: 3000, quoteValidDays: 5});

  expect(buildTestQuote(buildSentBid(), {settings})).toEqual(buildTestQuote(buildSentBid()));
});

test('leaves out the blocks that have no text', () => {
  const quote = buildTestQuote(buildBid({jobName: ''}), {
    profile: buildProfile({phone: '', email: '', licenseNo: '', addressLines: []}),
    settings: buildSettings({quoteTerms: ''}),
  });

  expect(quote).toMatchObject({
    company: {address: '', contacts: []},
    parties: [{heading: 'Prepared for', name: 'Alvarez', detail: ''}],
    notes: [],
  });
});

test('reports the expired quote of a lost bid, which a send does not renew', () => {
  const bid = buildSentBid({status: 'lost', sentAt: '2027-01-04T15:00:00.000Z'});

  expect(buildTestQuote(bid).isExpired).toBe(true);
});
