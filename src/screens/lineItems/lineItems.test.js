import {screen} from '@testing-library/react-native';
import {buildBid, buildLineItem} from '~dev/builders';
import {renderBidDetail} from '~test/actions/bids';
import {
  fillField,
  getButton,
  getHeading,
  openSetting,
  pressButton,
  pressButtons,
  pressControl,
} from '~test/actions/controls';
import {renderApp} from '~test/renderApp';

const PUMP = {id: 'pump', name: 'Pump', unit: 'day', unitCostCents: 90000};
const PUMP_OPTIONS = {settings: {savedLineItems: [PUMP]}};

const openNewLineItem = async (bid = buildBid()) => {
  const app = await renderBidDetail(bid, PUMP_OPTIONS);
  await pressButton('Add Extra');
  return app;
};

const openSavedLineItems = async () => {
  await renderApp(PUMP_OPTIONS);
  await openSetting('Saved extras');
};

describe('the line item editor', () => {
  test('shows the amount, rounded half-up, before a name is entered', async () => {
    await openNewLineItem();

    await fillField('Quantity', '1 1/2');
    await fillField('Unit cost', '$10.01');

    expect(screen.getByLabelText('Amount, $15.02')).toBeOnTheScreen();
  });

  test('keeps the quantity when a saved line item fills the form', async () => {
    await openNewLineItem();
    await fillField('Quantity', '2');

    await pressControl('radio', 'Pump');
    await pressButton('Save');

    expect(getButton('Pump, 2 day × $900.00, $1,800.00')).toBeOnTheScreen();
  });

  test.each([
    ['Dumpster', [PUMP, {name: 'Dumpster', unit: 'each', unitCostCents: 45000}]],
    ['pump', [{id: 'pump', name: 'pump', unit: 'each', unitCostCents: 45000}]],
  ])('saves "%s" for reuse without a duplicate name', async (name, expected) => {
    const {store} = await openNewLineItem();
    await fillField('Name', name);
    await fillField('Unit cost', '450');

    await pressControl('switch', 'Save for other bids');
    await pressButton('Save');

    expect(store.getState().settings.savedLineItems).toMatchObject(expected);
  });

  test('stays open and saves nothing when the price override question is dismissed', async () => {
    const {getBid} = await openNewLineItem(buildBid({priceOverrideCents: 400000}));
    await pressControl('radio', 'Pump');

    await pressButtons('Save', 'Close');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Pump');
    expect(getBid().lineItems).toEqual([]);
  });

  test('keeps a price override without asking when only the name changes', async () => {
    const {getBid} = await renderBidDetail(
      buildBid({lineItems: [buildLineItem()], priceOverrideCents: 400000}),
    );
    await pressButton(/^City permit/);
    await fillField('Name', 'County permit');

    await pressButton('Save');

    expect(getBid()).toMatchObject({
      lineItems: [buildLineItem({name: 'County permit'})],
      priceOverrideCents: 400000,
    });
  });

  test('deletes a line item after a confirmation', async () => {
    await renderBidDetail(buildBid({lineItems: [buildLineItem()]}));

    await pressButtons(/^City permit/, 'More actions', 'Delete', 'Delete extra');

    expect(getHeading('$3,420.78')).toBeOnTheScreen();
  });

  test('cannot be opened for a 101st line item', async () => {
    const lineItems = Array.from({length: 100}, (_, index) => buildLineItem({id: `item-${index}`}));

    await renderBidDetail(buildBid({lineItems}));

    expect(screen.queryByText('Add Extra')).not.toBeOnTheScreen();
    expect(screen.getByText(/^A bid holds up to 100\./)).toBeOnTheScreen();
  });
});

describe('Saved extras', () => {
  test.each([
    'Concrete pump, $900.00 per day',
    'Skid steer, $600.00 per day',
    'Power buggy, $175.00 per day',
    'Permit, $150.00 each',
  ])('starts with %s', async expectedName => {
    await renderApp();

    await openSetting('Saved extras');

    expect(getButton(expectedName)).toBeOnTheScreen();
  });

  test('adds one', async () => {
    await openSavedLineItems();
    await pressButton('Add Extra');
    await fillField('Name', 'Dumpster');
    await fillField('Unit cost', '450');

    await pressButton('Save');

    expect(getButton('Dumpster, $450.00 each')).toBeOnTheScreen();
  });

  test('rejects a name that is taken', async () => {
    await openSavedLineItems();
    await pressButton('Add Extra');

    await fillField('Name', 'pump ');

    expect(screen.getByText('You already have an extra with this name')).toBeOnTheScreen();
  });

  test('edits one', async () => {
    await openSavedLineItems();
    await pressButton(/^Pump/);
    await fillField('Unit cost', '1,050');

    await pressButton('Save');

    expect(getButton('Pump, $1,050.00 per day')).toBeOnTheScreen();
  });

  test('shows the empty state after the last one is deleted', async () => {
    await openSavedLineItems();

    await pressButtons(/^Pump/, 'More actions', 'Delete', 'Delete extra');

    expect(screen.getByText('No saved extras')).toBeOnTheScreen();
  });
});
