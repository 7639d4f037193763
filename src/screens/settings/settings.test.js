import {fireEvent, screen} from '@testing-library/react-native';
import {TextInput} from 'react-native';
import {DEFAULT_RATES} from '~domain/estimate';
import {fillField, getButton, getHeading, openSetting, pressButton} from '~test/actions/controls';
import {renderApp} from '~test/renderApp';

const CUSTOM_RATES = {
  concretePerYdCents: 20000,
  productionRates: {...DEFAULT_RATES.productionRates, form: 70},
};

const resetToStartingValues = async () => {
  await pressButton('More actions');
  await pressButton('Reset to starting values');
  await pressButton('Reset');
};

describe('Unit prices', () => {
  test('saves a price typed with a decimal comma', async () => {
    await renderApp();
    await openSetting('Unit prices');

    await fillField('Ready-mix', '195,50');
    await pressButton('Save');

    expect(screen.getByText('Concrete $195.50 per yd³')).toBeOnTheScreen();
  });

  test('saves the price of one bar size', async () => {
    const {store} = await renderApp();
    await openSetting('Unit prices');

    await fillField('#4 bar', '$15');
    await pressButton('Save');

    expect(store.getState().settings.rates).toEqual({
      ...DEFAULT_RATES,
      rebarPerStickCents: {'#3': 900, '#4': 1500, '#5': 2100},
    });
  });

  test('selects a price when its field gets the focus', async () => {
    await renderApp();
    await openSetting('Unit prices');

    fireEvent(screen.getByLabelText('Fiber'), 'focus');

    expect(TextInput.prototype.setSelection).toHaveBeenLastCalledWith(0, '10.00'.length);
  });

  test('names the invalid field beside the disabled Save', async () => {
    await renderApp();
    await openSetting('Unit prices');

    await fillField('Ready-mix', '100001');

    expect(screen.getByText('Enter $0 to $100,000')).toBeOnTheScreen();
    expect(screen.getByText('Needs fixing: ready-mix')).toBeOnTheScreen();
    expect(getButton('Save')).toBeDisabled();
  });

  test('calls the prices starting values until they are saved', async () => {
    await renderApp();
    await openSetting('Unit prices');
    expect(screen.getByText(/starting values/)).toBeOnTheScreen();

    await pressButton('Save');
    await pressButton('Unit prices');

    expect(screen.queryByText(/starting values/)).not.toBeOnTheScreen();
  });

  test('resets the prices and keeps the production rates', async () => {
    const {store} = await renderApp({settings: {rates: CUSTOM_RATES}});
    await openSetting('Unit prices');

    await resetToStartingValues();

    expect(screen.getByLabelText('Ready-mix')).toHaveDisplayValue('180.00');
    expect(store.getState().settings.rates).toMatchObject({
      concretePerYdCents: 18000,
      productionRates: {form: 70},
    });
  });
});

describe('Production rates', () => {
  test('refuses a rate of 0', async () => {
    await renderApp();
    await openSetting('Production rates');

    await fillField('Set forms', '0');

    expect(getButton('Save')).toBeDisabled();
  });

  test('resets the production rates and keeps the prices', async () => {
    const {store} = await renderApp({settings: {rates: CUSTOM_RATES}});
    await openSetting('Production rates');

    await resetToStartingValues();

    expect(store.getState().settings.rates).toMatchObject({
      concretePerYdCents: 20000,
      productionRates: {form: 55},
    });
  });
});

describe('Quotes and follow-up', () => {
  test('saves the defaults and the quote settings', async () => {
    const {store} = await renderApp();
    await openSetting('Quotes and follow-up');

    await fillField('Tax', '8,875');
    await fillField('Mix strength', '4,500');
    await fillField('Terms', ' Net 30. ');
    await pressButton('Save');

    expect(store.getState().settings).toMatchObject({
      taxPct: 8.875,
      mixPsi: 4500,
      quoteTerms: 'Net 30.',
    });
  });
});

describe('leaving a form', () => {
  test('does not ask when nothing changed', async () => {
    await renderApp();
    await openSetting('Quotes and follow-up');

    await pressButton('Back');

    expect(getHeading('Settings')).toBeOnTheScreen();
  });

  test('keeps the input when the user keeps editing', async () => {
    await renderApp();
    await openSetting('Quotes and follow-up');
    await fillField('Markup', '50');

    await pressButton('Back');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Markup')).toHaveDisplayValue('50');
  });

  test('saves nothing when the user discards the changes', async () => {
    await renderApp();
    await openSetting('Quotes and follow-up');
    await fillField('Markup', '50');

    await pressButton('Back');
    await pressButton('Discard changes');

    expect(screen.getByText('35% markup · Follow up in 7 days')).toBeOnTheScreen();
  });
});

test('applies the dark appearance', async () => {
  await renderApp();
  await openSetting('Appearance');

  await pressButton('Dark');

  expect(screen.getByText('Unit prices')).toHaveStyle({color: '#F8FAFC'});
});
