import {test} from '@playwright/test';
import {buildData} from '~dev/builders';
import {getVisibleText, openApp, openTab} from '../support/app';
import {captureScreen} from '../support/captureScreen';

test('A crash', async ({page}) => {
  await openApp(page, {data: buildData()});
  // Settings reads appInfo.version while it renders.
  await page.evaluate(() => {
    window.preview.services.appInfo = null;
  });
  await openTab(page, 'Settings');
  await getVisibleText(page, 'Something went wrong').waitFor();
  await captureScreen(page, 'crash');
});
