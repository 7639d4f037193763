import {test} from '@playwright/test';
import {subDays} from 'date-fns/subDays';
import {buildData, TEST_NOW} from '~dev/builders';
import {buildSampleData} from '~dev/sampleData';
import {buildPayload} from '~domain/backup/payload';
import {updateTransfer} from '~redux/reducers/backupTransferSlice';
import {fillField, getVisibleText, openApp, openSetting, pressButton} from '../support/app';
import {captureScreen} from '../support/captureScreen';

const BACKUPS = [
  [1, 15],
  [8, 13],
  [19, 9],
].map(([ageDays, bidCount]) => ({
  id: `backup-${ageDays}`,
  createdAt: subDays(TEST_NOW, ageDays),
  bidCount,
}));

// The real server cannot hold backups from the past, or fail on request.
const stubResponse = (page, method, path, response) =>
  page.route(`**/api${path}`, route =>
    route.request().method() === method ? route.fulfill(response) : route.fallback(),
  );

const holdRequests = (page, path) => page.route(`**/api${path}`, () => {});

const buildRefusal = (status, code) => ({
  status,
  headers: {'Retry-After': '900'},
  json: {error: {code}},
});

const captureOnText = async (page, text, sceneName) => {
  await getVisibleText(page, text).waitFor();
  await captureScreen(page, sceneName);
};

const signIn = async page => {
  await pressButton(page, 'Email me a code');
  await fillField(page, '6-digit code', '482913');
};

const openSignedIn = async (page, data = buildSampleData()) => {
  await openApp(page, {data});
  await openSetting(page, 'Backup & Restore');
  await signIn(page);
};

test.beforeEach(async ({page}) => {
  await stubResponse(page, 'POST', '/auth/code', {status: 204});
  await stubResponse(page, 'POST', '/auth/verify', {json: {token: 'token'}});
  await stubResponse(page, 'PUT', '/media/logo', {json: {logoRemoteUrl: '/media/logo/0'}});
  await stubResponse(page, 'POST', '/backups', {json: BACKUPS[0]});
  await stubResponse(page, 'GET', '/backups', {json: BACKUPS});
  await stubResponse(page, 'GET', '/backups/*', {json: buildPayload(buildSampleData(), null)});
});

test('Backup sign-in', async ({page}) => {
  await openApp(page, {data: buildSampleData()});
  await openSetting(page, 'Backup & Restore');
  await captureScreen(page, 'backup-email');

  await pressButton(page, 'Email me a code');
  await fillField(page, '6-digit code', '482');
  await captureScreen(page, 'backup-code');

  await stubResponse(page, 'POST', '/auth/verify', buildRefusal(401, 'invalid_code'));
  await fillField(page, '6-digit code', '482913');
  await captureOnText(page, 'That code is wrong', 'backup-code-wrong');

  await stubResponse(page, 'POST', '/auth/verify', buildRefusal(429, 'email_locked'));
  await fillField(page, '6-digit code', '482914');
  await captureOnText(page, 'Too many wrong codes', 'backup-code-locked');
});

test('Backup status', async ({page}) => {
  await openSignedIn(page);
  await captureOnText(page, '13 bids', 'backup-never');

  await pressButton(page, 'Back up now');
  await getVisibleText(page, 'Backup complete').waitFor();
  await getVisibleText(page, 'Backup complete').waitFor({state: 'hidden'});
  await captureScreen(page, 'backup');

  await page.evaluate(() => Object.assign(window.preview.services.network, {isConnected: false}));
  await pressButton(page, 'Back up now');
  await captureOnText(page, "You're offline", 'backup-offline');
});

test('Backup list while it loads', async ({page}) => {
  await holdRequests(page, '/backups');
  await openSignedIn(page);
  await page.getByRole('progressbar').first().waitFor();
  await captureScreen(page, 'backup-list-loading');
});

test('Backup of a phone with no bids', async ({page}) => {
  await openSignedIn(page, buildData());
  await getVisibleText(page, '13 bids').waitFor();
  await pressButton(page, 'Back up now');
  await captureOnText(page, 'Back up a phone with no bids?', 'backup-no-bids-confirmation');
});

test('Backup progress', async ({page}) => {
  await openSignedIn(page);
  await getVisibleText(page, '13 bids').waitFor();
  await holdRequests(page, '/backups');
  await pressButton(page, 'Back up now');
  // An intercepted request emits no progress events.
  await page.evaluate(
    action => window.preview.store.dispatch(action),
    updateTransfer({uploadedFraction: 0.62}),
  );
  await captureOnText(page, 'Backing up…', 'backup-progress');
});

test('Backup restore', async ({page}) => {
  await openSignedIn(page);
  await pressButton(page, /13 bids/);
  await captureScreen(page, 'backup-restore-confirmation');

  await holdRequests(page, '/backups/*');
  await pressButton(page, 'Replace and restore');
  await captureOnText(page, 'Getting your backup', 'backup-restore-progress');
});

test('Backup account', async ({page}) => {
  await openSignedIn(page);
  await pressButton(page, 'More actions');
  await captureScreen(page, 'backup-menu');

  await pressButton(page, 'Delete account');
  await captureScreen(page, 'backup-delete-account');

  await stubResponse(page, 'DELETE', '/account', buildRefusal(401, 'unauthorized'));
  await pressButton(page, 'Delete for good');
  await captureOnText(page, 'Sign in again', 'backup-expired');
});

test('Backup from Onboarding, with a long email and no backups', async ({page}) => {
  await stubResponse(page, 'GET', '/backups', {json: []});
  await openApp(page);
  await pressButton(page, 'Restore from a backup');
  await fillField(
    page,
    'Your email',
    'estimating.department@keystone-flatwork-foundations.example',
  );
  await signIn(page);
  await captureOnText(page, 'No backups yet', 'backup-empty');
});

test('Backup from Onboarding, with a backup from a newer app', async ({page}) => {
  await stubResponse(page, 'GET', '/backups/*', {json: {formatVersion: 99}});
  await openApp(page);
  await pressButton(page, 'Restore from a backup');
  await fillField(page, 'Your email', 'office@keystone.example');
  await signIn(page);
  await pressButton(page, /15 bids/);
  await captureScreen(page, 'backup-first-restore');

  await pressButton(page, 'Restore');
  await captureOnText(page, 'Update Bullfloat first', 'backup-newer-format');
});

test('Backup prompt on the Bids list', async ({page}) => {
  await openApp(page, {data: buildSampleData(subDays(TEST_NOW, 2))});
  await captureOnText(page, 'without a backup', 'backup-prompt');
});
