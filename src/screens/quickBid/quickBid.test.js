import {fireEvent, screen} from '@testing-library/react-native';
import {selectBids} from '~redux/reducers/bidsSlice';
import {buildEntitlement} from '~test/builders';
import {renderApp} from '~test/renderApp';
import {fillField, openSetting, openTab, pressButton, pressControl} from '~test/userActions';

/** Opens the tab and enters 20 × 20 ft, which takes a user three taps. */
const renderQuickBid = async data => {
  const app = await renderApp(data);
  await openTab('Quick Bid');
  await fillField('Length, feet', '20');
  await fillField('Width, feet', '20');
  return app;
};

const selectJobType = async rateId => {
  await pressButton(/^Job type/);
  fireEvent(screen.getAllByLabelText('Job type').at(-1), 'valueChange', rateId);
  await pressButton('Done');
};

const convertToBid = async () => {
  await pressButton('Convert to Bid');
  await fillField('Customer name', ' Okafor ');
  await pressButton('Create Bid');
};

describe('the price', () => {
  test('follows from the size and the first job type', async () => {
    await renderQuickBid();

    expect(screen.getByText('$4,000.00')).toBeOnTheScreen();
    expect(screen.getByText('About 5.5 yd³ to order')).toBeOnTheScreen();
  });

  test('counts inches', async () => {
    await renderQuickBid();

    await fillField('Length, inches', '4');

    expect(screen.getByText('$4,066.67')).toBeOnTheScreen();
  });

  test('takes the rate of another job type over a typed one', async () => {
    await renderQuickBid();
    await fillField('Price', '8');

    await selectJobType('stamped');

    expect(screen.getByText('$7,200.00')).toBeOnTheScreen();
  });

  test('is not shown while a field is invalid', async () => {
    await renderQuickBid();

    await fillField('Width, feet', '20x30');

    expect(screen.queryByText(/\$\d/)).not.toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Convert to Bid'})).toBeDisabled();
  });

  test('says when it is the minimum job charge', async () => {
    await renderQuickBid({settings: {rates: {minimumJobCents: 450000}}});

    expect(screen.getByText('$4,500.00')).toBeOnTheScreen();
    expect(screen.getByText(/^Minimum job charge for/)).toBeOnTheScreen();
  });

  test('says that it is before tax', async () => {
    await renderQuickBid({settings: {taxPct: 6.25}});

    expect(screen.getByText('400 ft² at $10.00 per ft², before tax')).toBeOnTheScreen();
  });
});

test("Clear empties the size and restores the job type's rate", async () => {
  await renderQuickBid();
  await selectJobType('patio');
  await fillField('Price', '8');

  await pressButton('Clear');

  expect(screen.getByLabelText('Length, feet')).toHaveDisplayValue('');
  expect(screen.getByLabelText('Price')).toHaveDisplayValue('11.00');
  expect(screen.queryByText('Enter a number')).not.toBeOnTheScreen();
});

describe('Convert to Bid', () => {
  test("keeps the sides, the price and the job type's name and add-ons", async () => {
    const {store} = await renderQuickBid();
    await fillField('Width, feet', '12');
    await selectJobType('stamped');

    await convertToBid();

    expect(selectBids(store.getState())).toMatchObject([
      {
        customer: {name: 'Okafor'},
        jobName: 'Stamped',
        priceOverrideCents: 432000,
        sections: [
          {name: 'Stamped', lengthFt: 20, widthFt: 12, isMeasured: true, addOns: ['stamped']},
        ],
      },
    ]);
  });

  test('works with no job types', async () => {
    const {store} = await renderQuickBid({settings: {quickRates: []}});
    await fillField('Price', '9,50');

    await convertToBid();

    expect(selectBids(store.getState())).toMatchObject([{jobName: '', priceOverrideCents: 380000}]);
  });

  test('opens the Paywall without a subscription', async () => {
    await renderQuickBid({entitlement: buildEntitlement({expiresAt: '2027-03-01T00:00:00.000Z'})});

    await pressButton('Convert to Bid');

    expect(screen.getByRole('button', {name: 'Restore Purchases'})).toBeOnTheScreen();
  });
});

describe('Quick Bid rates', () => {
  const openRateEditor = async (label, data) => {
    await renderQuickBid(data);
    await openSetting('Quick Bid rates');
    await pressButton(label);
  };

  const deleteRate = async () => {
    await pressButton('More actions');
    await pressButton('Delete');
    await pressButton('Delete job type');
  };

  const returnToQuickBid = async () => {
    await pressButton('Back');
    await openTab('Quick Bid');
  };

  test('adds a job type with add-ons', async () => {
    await openRateEditor('Add Job Type');

    await fillField('Name', 'Pool deck');
    await fillField('Price', '14.5');
    await pressControl('checkbox', 'Sealer');
    await pressButton('Save');

    expect(
      screen.getByRole('button', {name: 'Pool deck, $14.50 per ft² · Sealer'}),
    ).toBeOnTheScreen();
  });

  test('refuses the name of another job type', async () => {
    await openRateEditor(/^Driveway/);

    await fillField('Name', 'patio ');

    expect(screen.getByText('You already have a job type with this name')).toBeOnTheScreen();
  });

  test('the tab follows a new name and price', async () => {
    await openRateEditor(/^Driveway/);
    await fillField('Name', 'Apron');
    await fillField('Price', '12.25');
    await pressButton('Save');

    await returnToQuickBid();

    expect(screen.getByRole('button', {name: 'Job type, Apron'})).toBeOnTheScreen();
    expect(screen.getByText('$4,900.00')).toBeOnTheScreen();
  });

  test('the tab moves on from a deleted job type', async () => {
    await openRateEditor(/^Driveway/);
    await deleteRate();

    await returnToQuickBid();

    expect(screen.getByRole('button', {name: 'Job type, Patio'})).toBeOnTheScreen();
    expect(screen.getByText('$4,400.00')).toBeOnTheScreen();
  });

  test('shows an empty state after the last job type is deleted', async () => {
    const quickRates = [{id: 'patio', jobType: 'Patio', pricePerSqftCents: 1100, addOns: []}];
    await openRateEditor(/^Patio/, {settings: {quickRates}});

    await deleteRate();

    expect(screen.getByText('No job types yet')).toBeOnTheScreen();
  });
});
