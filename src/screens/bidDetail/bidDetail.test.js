import {screen} from '@testing-library/react-native';
import {buildBid, buildSection} from '~dev/builders';
import {SAMPLE_BID} from '~dev/sampleJob';
import {renderBidDetail} from '~test/actions/bids';
import {fillField, getButton, getHeading, pressButton, pressButtons} from '~test/actions/controls';

describe('the estimate', () => {
  test('shows the total and metrics of a job', async () => {
    await renderBidDetail(SAMPLE_BID);

    expect(getHeading('$16,663.90')).toBeOnTheScreen();
    expect(screen.getByLabelText('$14.11 per ft²')).toBeOnTheScreen();
    expect(screen.getByLabelText('15.25 yd³ to order')).toBeOnTheScreen();
    expect(screen.getByLabelText('Your profit · 26% margin, $4,066.14')).toBeOnTheScreen();
  });

  test('expands a category to its lines', async () => {
    await renderBidDetail(SAMPLE_BID);

    await pressButton('Rebar, 77 sticks, $1,003.00');

    expect(screen.getByLabelText('#4 · 62 sticks × $14.00, $868.00')).toBeOnTheScreen();
  });

  test('asks for a section when it has none', async () => {
    await renderBidDetail(buildBid({sections: []}));

    expect(getHeading('Measure the job')).toBeOnTheScreen();
  });

  test('marks a section of which only the area is known', async () => {
    await renderBidDetail(buildBid({sections: [buildSection({isMeasured: false})]}));

    expect(screen.getByText('Not measured yet · 4 in · 600 ft²')).toBeOnTheScreen();
  });

  test('shows what the minimum job charge adds', async () => {
    await renderBidDetail(buildBid(), {settings: {rates: {minimumJobCents: 400000}}});

    expect(screen.getByLabelText('Minimum job charge, $579.22')).toBeOnTheScreen();
  });

  test('names the starting values that are not reviewed', async () => {
    await renderBidDetail(buildBid(), {settings: {hasReviewedProductionRates: true}});

    expect(screen.getByText(/^Your prices are starting values/)).toBeOnTheScreen();
  });

  test.each([
    ['Markup', '20', 'Markup, 20%, $506.78'],
    ['Tax', '8,875', 'Tax, 8.875%, $303.59'],
    ['Deposit', '0', 'Deposit, 0%, $0.00'],
  ])('sets %s to %s', async (label, text, expectedName) => {
    await renderBidDetail(buildBid());
    await pressButton(label);
    await fillField(label, text);

    await pressButton('Save');

    expect(getButton(expectedName)).toBeOnTheScreen();
  });
});

describe('a price override', () => {
  test('shows a loss before it is saved', async () => {
    await renderBidDetail(buildBid());
    await pressButton('Set your own price');

    await fillField('Price before tax', '2,500');

    expect(screen.getByLabelText('Your loss, -$33.91')).toBeOnTheScreen();
  });

  test('sets the price before tax', async () => {
    await renderBidDetail(buildBid({taxPct: 10}));
    await pressButton('Set your own price');
    await fillField('Price before tax', '$3,300');

    await pressButton('Save');

    expect(screen.getByLabelText('Your price adjustment, -$120.78')).toBeOnTheScreen();
    expect(getHeading('$3,630.00')).toBeOnTheScreen();
  });

  test('can return to the calculated price', async () => {
    await renderBidDetail(buildBid({priceOverrideCents: 400000}));

    await pressButtons('Change your price', 'Use calculated price, $3,420.78');

    expect(getHeading('$3,420.78')).toBeOnTheScreen();
  });

  test('is cleared by a new markup', async () => {
    await renderBidDetail(buildBid({priceOverrideCents: 400000}));
    await pressButton('Markup');
    await fillField('Markup', '20');

    await pressButton('Save');

    expect(getHeading('$3,040.69')).toBeOnTheScreen();
  });

  test.each([
    ['Keep my price, $4,000.00', '$4,000.00'],
    ['Use calculated price, $3,623.28', '$3,623.28'],
  ])('after a change of scope and "%s" leaves %s', async (answer, expectedTotal) => {
    await renderBidDetail(buildBid({priceOverrideCents: 400000}));
    await pressButton('Add Extra');
    await fillField('Name', 'Permit');
    await fillField('Unit cost', '150');

    await pressButtons('Save', answer);

    expect(getHeading(expectedTotal)).toBeOnTheScreen();
  });

  test('is questioned after a change of scope that the minimum job charge hides', async () => {
    await renderBidDetail(buildBid({priceOverrideCents: 400000}), {
      settings: {rates: {minimumJobCents: 900000}},
    });
    await pressButton('Add Extra');
    await fillField('Name', 'Permit');
    await fillField('Unit cost', '150');

    await pressButton('Save');

    expect(getHeading('Keep your own price?')).toBeOnTheScreen();
  });
});

test('shows the total of a markup before it is saved', async () => {
  await renderBidDetail(buildBid());
  await pressButton(/^Markup/);

  await fillField('Markup', '100');

  expect(screen.getByLabelText('Total, $5,067.82')).toBeOnTheScreen();
});

test.each([
  ['Call Alvarez', 'openDialer', '(614) 555-0177'],
  ['Text Alvarez', 'openSms', '(614) 555-0177'],
  ['Email Alvarez', 'openMail', 'alvarez@example.com'],
  [/^Map/, 'openMap', '118 Birch Lane, Columbus, OH'],
])('%s calls %s with %s', async (name, method, target) => {
  const {services} = await renderBidDetail(SAMPLE_BID);

  await pressButton(name);

  expect(services.links.opened).toEqual([{method, target}]);
});
