import {test} from '@playwright/test';
import {FORMAT_VERSION} from '~domain/migrations';
import {DRAFT_KEY, FORMAT_1_ROWS} from '~test/fixtures/format1';
import {fillField, getVisibleText, openApp, openSetting, pressButton} from '../support/app';
import {captureScreen} from '../support/captureScreen';

const openAppOnStorage = async (page, {changedRows, fault = null}) => {
  // The preview assigns window.preview before the app's first read.
  await page.addInitScript(
    storageFields =>
      Object.defineProperty(window, 'preview', {
        set: ({services}) => {
          Object.assign(services.storage, storageFields);
        },
      }),
    {rows: {...FORMAT_1_ROWS, ...changedRows}, fault},
  );
  await openApp(page);
};

test('A slow load', async ({page}) => {
  await openAppOnStorage(page, {fault: {type: 'hang'}});
  await getVisibleText(page, 'Opening your bids').waitFor();
  await captureScreen(page, 'storage-loading');
});

test('A failed load', async ({page}) => {
  await openAppOnStorage(page, {fault: {type: 'fail'}});
  await getVisibleText(page, "Your bids didn't open").waitFor();
  await captureScreen(page, 'storage-load-failed');

  await pressButton(page, 'Try again');
  await captureScreen(page, 'storage-retry-failed');

  await pressButton(page, 'Start empty');
  await captureScreen(page, 'storage-start-empty');
});

test('Data from a newer app', async ({page}) => {
  const manifest = JSON.stringify({formatVersion: FORMAT_VERSION + 1});
  await openAppOnStorage(page, {changedRows: {'data/1/manifest': manifest}});
  await getVisibleText(page, 'Update Bullfloat').waitFor();
  await captureScreen(page, 'storage-newer-version');
});

test('An unreadable bid', async ({page}) => {
  await openAppOnStorage(page, {changedRows: {[DRAFT_KEY]: '{'}});
  await getVisibleText(page, "1 bid didn't open").waitFor();
  await captureScreen(page, 'storage-unreadable-bid');
});

test('A failed write', async ({page}) => {
  await openAppOnStorage(page, {fault: {type: 'fail', methods: ['setMany']}});
  await openSetting(page, 'Company profile');
  await fillField(page, 'License no.', '12');
  await pressButton(page, 'Save');
  await getVisibleText(page, 'Changes not saved yet').waitFor();
  await captureScreen(page, 'storage-write-failed');
});
