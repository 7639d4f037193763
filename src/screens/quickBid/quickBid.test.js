import {screen} from '@testing-library/react-native';
import {EXPIRED_TRIAL} from '~dev/builders';
import {selectBids} from '~redux/reducers/bidsSlice';
import {
  fillField,
  getButton,
  openSetting,
  openTab,
  pressButton,
  pressControl,
  selectOption,
} from '~test/actions/controls';
import {renderApp} from '~test/renderApp';

/** Opens the tab and enters 20 × 20 ft. Each line is one tap; focusing a field counts. */
const renderQuickBid = async data => {
  const app = await renderApp(data);
  await openTab('Quick Bid');
  await fillField('Length, feet', '20');
  await fillField('Width, feet', '20');
  return app;
};

const convertToBid = async () => {
  await pressButton('Convert to Bid');
  await fillField('Customer name', ' Okafor ');
  await pressButton('Create Bid');
};

describe('the price', () => {
  test('is shown after 3 taps from launch, for the first job type', async () => {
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

    await selectOption('Job type', 'stamped');

    expect(screen.getByText('$7,200.00')).toBeOnTheScreen();
  });

  test('is not shown while a field is invalid', async () => {
    await renderQuickBid();

    await fillField('Width, feet', '20x30');

    expect(screen.queryByText(/\$\d/)).not.toBeOnTheScreen();
    expect(getButton('Convert to Bid')).toBeDisabled();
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
  await selectOption('Job type', 'patio');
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
    await selectOption('Job type', 'stamped');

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
    await renderQuickBid({entitlement: EXPIRED_TRIAL});

    await pressButton('Convert to Bid');

    expect(getButton('Restore Purchases')).toBeOnTheScreen();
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

    expect(getButton('Pool deck, $14.50 per ft² · Sealer')).toBeOnTheScreen();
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

    expect(getButton('Job type, Apron')).toBeOnTheScreen();
    expect(screen.getByText('$4,900.00')).toBeOnTheScreen();
  });

  test('the tab selects the next job type after a deletion', async () => {
    await openRateEditor(/^Driveway/);
    await deleteRate();

    await returnToQuickBid();

    expect(getButton('Job type, Patio')).toBeOnTheScreen();
    expect(screen.getByText('$4,400.00')).toBeOnTheScreen();
  });

  test('shows an empty state after the last job type is deleted', async () => {
    const quickRates = [{id: 'patio', jobType: 'Patio', pricePerSqftCents: 1100, addOns: []}];
    await openRateEditor(/^Patio/, {settings: {quickRates}});

    await deleteRate();

    expect(screen.getByText('No job types yet')).toBeOnTheScreen();
  });
});
