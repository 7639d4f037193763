import {test} from '@playwright/test';
import {buildData} from '~dev/builders';
import {fillField, openApp, openSetting, openTab, pressButton, pressControl} from '../support/app';
import {captureScreen} from '../support/captureScreen';

const LONG_RATE = {
  id: 'pool-deck',
  jobType: 'Stamped and colored pool deck with a cantilevered coping edge',
  pricePerSqftCents: 2250,
  addOns: ['stamped', 'colored', 'sealer'],
};

const openQuickBid = async (page, settings) => {
  await openApp(page, {data: buildData({settings})});
  await openTab(page, 'Quick Bid');
};

test('Quick Bid and Convert to Bid', async ({page}) => {
  await openQuickBid(page);
  await captureScreen(page, 'quick-bid-blank');

  await fillField(page, 'Length, feet', '20');
  await fillField(page, 'Width, feet', '20');
  await captureScreen(page, 'quick-bid');

  await pressButton(page, 'Convert to Bid');
  await captureScreen(page, 'quick-bid-convert');
});

test('Quick Bid at a large minimum charge, and its rates', async ({page}) => {
  const quickRates = [LONG_RATE, ...buildData().settings.quickRates];
  await openQuickBid(page, {quickRates, taxPct: 6.25, rates: {minimumJobCents: 10000000}});
  await pressControl(page, 'radio', 'Square feet');
  await fillField(page, 'Area', '1,200');
  await captureScreen(page, 'quick-bid-minimum');

  await fillField(page, 'Area', '54,869.684');
  await captureScreen(page, 'quick-bid-long-text');

  await openSetting(page, 'Quick Bid rates');
  await captureScreen(page, 'quick-rates');

  await pressButton(page, /^Stamped and colored/);
  await captureScreen(page, 'quick-rate-editor');
});

test('Quick Bid without job types', async ({page}) => {
  await openQuickBid(page, {quickRates: []});
  await fillField(page, 'Length, feet', '20x30');
  await captureScreen(page, 'quick-bid-no-rates');

  await openSetting(page, 'Quick Bid rates');
  await captureScreen(page, 'quick-rates-empty');
});
