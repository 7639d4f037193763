import {test} from '@playwright/test';
import {fillField, openApp, pressButton} from '../support/app';
import {captureScreen} from '../support/captureScreen';

test('Onboarding and the first Paywall', async ({page}) => {
  await openApp(page);
  await page.getByText('Set up your company').waitFor();
  await captureScreen(page, 'onboarding-empty');

  await fillField(page, 'Company name', 'Keystone Flatwork');
  await fillField(page, 'Phone', '(614) 555-0142');
  await fillField(page, 'Email', 'office@keystone');
  await captureScreen(page, 'onboarding-error');

  await fillField(page, 'Email', 'office@keystone.example');
  await pressButton(page, 'Continue');
  await captureScreen(page, 'paywall');
});
