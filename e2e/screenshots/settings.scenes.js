import {test} from '@playwright/test';
import {buildLongTextData, buildSampleData} from '~dev/sampleData';
import {fillField, openApp, openSetting, openTab, pressButton} from '../support/app';
import {captureScreen} from '../support/captureScreen';

test('Settings and its Appearance menu', async ({page}) => {
  await openApp(page, {data: buildSampleData()});
  await openTab(page, 'Settings');
  await captureScreen(page, 'settings');

  await pressButton(page, /^Appearance/);
  await captureScreen(page, 'settings-appearance');
});

test('Company profile with a long name', async ({page}) => {
  await openApp(page, {data: buildLongTextData()});
  await openTab(page, 'Settings');
  await captureScreen(page, 'settings-long-text');

  await openSetting(page, 'Company profile');
  await captureScreen(page, 'settings-company');

  await fillField(page, 'License no.', '12');
  await pressButton(page, 'Back');
  await captureScreen(page, 'settings-discard-changes');
});

test('Unit prices', async ({page}) => {
  await openApp(page, {data: buildLongTextData()});
  await openSetting(page, 'Unit prices');
  await fillField(page, 'Fiber', '1.005');
  await captureScreen(page, 'settings-unit-prices', {fullHeight: 1800});
});

test('Production rates', async ({page}) => {
  await openApp(page, {data: buildSampleData()});
  await openSetting(page, 'Production rates');
  await captureScreen(page, 'settings-production-rates');
});

test('Quotes and follow-up', async ({page}) => {
  await openApp(page, {data: buildSampleData()});
  await openSetting(page, 'Quotes and follow-up');
  await captureScreen(page, 'settings-quotes');

  await pressButton(page, 'Save');
  await captureScreen(page, 'settings-saved');
});
