import {test} from '@playwright/test';
import {buildData} from '~dev/builders';
import {openApp, openSetting, pressButton} from '../support/app';
import {captureScreen} from '../support/captureScreen';

const openSubscription = async (page, entitlement) => {
  await openApp(page, {data: buildData(), entitlement});
  await openSetting(page, 'Subscription');
};

const reopenPaywall = async (page, changeServices) => {
  await pressButton(page, 'Close');
  await page.evaluate(changeServices);
  await pressButton(page, 'See plans');
};

test('a running trial', async ({page}) => {
  await openSubscription(page);
  await captureScreen(page, 'subscription-trial');
});

test('an ended trial and each failed purchase', async ({page}) => {
  await openSubscription(page, {active: false});
  await captureScreen(page, 'subscription-ended');

  await pressButton(page, 'See plans');
  await pressButton(page, 'Restore Purchases');
  await captureScreen(page, 'paywall-nothing-to-restore');

  await page.evaluate(() => (window.preview.services.billing.outcome = 'cancelled'));
  await pressButton(page, 'Subscribe');
  await captureScreen(page, 'paywall-cancelled');

  await page.evaluate(() => (window.preview.services.billing.outcome = 'failed'));
  await pressButton(page, 'Subscribe');
  await captureScreen(page, 'paywall-purchase-failed');
});

test('an expired plan and each state without plans', async ({page}) => {
  await openSubscription(page, {active: false, inTrial: false});
  await pressButton(page, 'See plans');
  await captureScreen(page, 'paywall-expired');

  await reopenPaywall(page, () => (window.preview.services.billing.plans = []));
  await captureScreen(page, 'paywall-no-plans');

  await reopenPaywall(page, () => (window.preview.services.billing.outcome = 'failed'));
  await captureScreen(page, 'paywall-load-failed');

  await reopenPaywall(page, () => (window.preview.services.network.isConnected = false));
  await captureScreen(page, 'paywall-offline');

  await reopenPaywall(page, () => {
    window.preview.services.billing.getPlans = () => new Promise(() => {});
  });
  await captureScreen(page, 'paywall-loading');
});
