import {screen} from '@testing-library/react-native';
import {buildEntitlement} from '~dev/builders';
import {NO_ENTITLEMENT} from '~domain/subscription/entitlement';
import {
  getButton,
  getHeading,
  openSetting,
  openTab,
  pressButton,
  pressControl,
} from '~test/actions/controls';
import {relaunchApp, renderApp, setAppState} from '~test/renderApp';

const openPaywall = async () => {
  await openSetting('Subscription');
  await pressButton('See plans');
};

const renderPaywall = async (entitlement = NO_ENTITLEMENT) => {
  const app = await renderApp({entitlement});
  await openPaywall();
  return app;
};

describe('the offer', () => {
  test('states the trial and the price of the selected plan', async () => {
    await renderPaywall();

    await pressControl('radio', 'Monthly, $14.99 per month');

    expect(screen.getByText(/Free for 7 days, then \$14.99 per month/)).toBeOnTheScreen();
  });

  test('has no second trial', async () => {
    await renderPaywall(buildEntitlement({active: false}));

    expect(screen.getByText('Your free trial has ended')).toBeOnTheScreen();
    expect(getButton('Subscribe')).toBeOnTheScreen();
  });

  test('says that a paid plan has expired', async () => {
    await renderPaywall(buildEntitlement({active: false, inTrial: false}));

    expect(screen.getByText('Your subscription has ended')).toBeOnTheScreen();
  });

  test('links to the terms of the build configuration', async () => {
    const {services} = await renderPaywall();

    await pressButton('Terms');

    expect(services.links.opened).toEqual([
      {method: 'openUrl', target: 'https://bullfloat.invalid/terms'},
    ]);
  });

  test('can be closed without a purchase', async () => {
    await renderPaywall();

    await pressButton('Close');

    expect(getHeading('No subscription')).toBeOnTheScreen();
  });
});

describe('loading the plans', () => {
  test('shows progress until the store answers', async () => {
    const {services} = await renderApp({entitlement: NO_ENTITLEMENT});
    services.billing.getPlans = () => new Promise(() => {});

    await openPaywall();

    expect(screen.getByRole('progressbar', {name: 'Loading plans'})).toBeOnTheScreen();
  });

  test('says when the store has no plans', async () => {
    const {services} = await renderApp({entitlement: NO_ENTITLEMENT});
    services.billing.plans = [];

    await openPaywall();

    expect(screen.getByText('No plans on offer yet')).toBeOnTheScreen();
  });

  test('says when the phone is offline', async () => {
    const {services} = await renderApp({entitlement: NO_ENTITLEMENT});
    services.network.isConnected = false;

    await openPaywall();

    expect(screen.getByText("You're offline")).toBeOnTheScreen();
  });

  test('can be retried after a failure', async () => {
    const {services} = await renderApp({entitlement: NO_ENTITLEMENT});
    services.billing.outcome = 'failed';
    await openPaywall();

    services.billing.outcome = 'completed';
    await pressButton('Try again');

    expect(screen.getByRole('radio', {name: 'Yearly, $119.99 per year'})).toBeChecked();
  });
});

describe('a purchase', () => {
  test('starts the trial and returns to the previous screen', async () => {
    await renderPaywall();

    await pressButton('Start free trial');

    expect(getHeading('Free trial, 7 days left')).toBeOnTheScreen();
  });

  test('changes nothing offline', async () => {
    const {services, store} = await renderPaywall();
    services.network.isConnected = false;

    await pressButton('Start free trial');

    expect(screen.getByText("You're offline")).toBeOnTheScreen();
    expect(store.getState().entitlement).toEqual(NO_ENTITLEMENT);
  });

  test.each([
    ['cancelled', 'Purchase cancelled'],
    ['failed', "That didn't go through"],
  ])('reports the outcome %p', async (outcome, expectedTitle) => {
    const {services} = await renderPaywall();
    services.billing.outcome = outcome;

    await pressButton('Start free trial');

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });
});

describe('Restore Purchases', () => {
  test('says when there is nothing to restore', async () => {
    await renderPaywall();

    await pressButton('Restore Purchases');

    expect(screen.getByText('Nothing to restore')).toBeOnTheScreen();
  });

  test('unlocks a plan bought on another phone', async () => {
    const {services} = await renderPaywall();
    await services.billing.setPurchase(buildEntitlement({inTrial: false}));

    await pressButton('Restore Purchases');

    expect(getHeading('Subscribed')).toBeOnTheScreen();
  });
});

describe('the cached entitlement', () => {
  test('holds through a launch offline', async () => {
    const {services} = await renderApp();
    services.network.isConnected = false;

    await relaunchApp(services);
    await openTab('Settings');

    expect(screen.getByText('Free trial, 7 days left')).toBeOnTheScreen();
  });

  test('is refreshed when the app returns to the foreground', async () => {
    const {services} = await renderApp({entitlement: buildEntitlement({inTrial: false})});
    await openTab('Settings');
    services.billing.isExpired = true;

    await setAppState('active');

    expect(screen.getByText('Subscription ended')).toBeOnTheScreen();
  });
});
