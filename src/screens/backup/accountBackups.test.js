import {act, screen} from '@testing-library/react-native';
import {buildBid, buildData} from '~dev/builders';
import {editBid} from '~redux/reducers/bidThunks';
import {
  openBackupFromSettings,
  signInWithCode,
  waitForBackupList,
  waitForText,
} from '~test/actions/backup';
import {fillField, openSetting, pressButton, selectMenuItem} from '~test/actions/controls';
import {ACCOUNT_EMAIL, getServerBackups, setUpFakeServer, uploadBackup} from '~test/fakeServer';
import {advanceTime, relaunchApp} from '~test/renderApp';
import {getUserData} from '~test/store/launchStore';

const LOCAL_BIDS = [buildBid({number: 1}), buildBid({number: 2})];
const REMOTE_BIDS = [buildBid({number: 7})];

const server = setUpFakeServer();

const openSignedIn = async options => {
  const app = await openBackupFromSettings(server, {bids: LOCAL_BIDS, ...options});
  await signInWithCode(server);
  return app;
};

const backUpNow = async () => {
  await pressButton('Back up now');
  await waitForText('2 bids');
};

const startRestore = async () => {
  await pressButton('Today, 10:00 AM, 1 bid');
  await pressButton('Replace and restore');
};

beforeEach(() => uploadBackup(server, buildData({bids: REMOTE_BIDS})));

describe('backing up', () => {
  test('shows the time of the last backup after a relaunch', async () => {
    const {services} = await openSignedIn();
    await backUpNow();

    await relaunchApp(services);
    await openSetting('Backup & Restore');
    await waitForBackupList();

    expect(screen.getByText('Last backup today, 10:00 AM')).toBeOnTheScreen();
  });

  test('updates the row in Settings', async () => {
    await openSignedIn();
    await backUpNow();

    await pressButton('Back');

    expect(screen.getByText('Backed up today')).toBeOnTheScreen();
  });

  test('counts the bids that changed afterwards', async () => {
    const {store} = await openSignedIn();
    await backUpNow();

    await act(async () => store.dispatch(editBid('bid-1', {jobName: 'Patio'})));

    expect(screen.getByText('1 bid has changed since then')).toBeOnTheScreen();
  });

  test('shows progress until the server answers', async () => {
    await openSignedIn();
    server.delayRequest('createBackup');

    await pressButton('Back up now');
    await waitForText('Finishing');

    expect(screen.getByRole('progressbar', {name: 'Uploading'})).toHaveAccessibilityValue({
      now: 100,
    });
  });

  test('reports in Settings a backup that timed out after the user left', async () => {
    await openSignedIn();
    server.delayRequest('createBackup');
    await pressButton('Back up now');
    await waitForText('Finishing');

    await pressButton('Back');
    await advanceTime(15_000);

    expect(await waitForText("Last backup didn't finish")).toBeOnTheScreen();
  });

  test('asks first when the phone has no bids and the account has backups', async () => {
    await openSignedIn({bids: []});

    await pressButton('Back up now');

    expect(screen.getByText('Back up a phone with no bids?')).toBeOnTheScreen();
  });

  test.each([
    ['payload_too_large', 'Too much to back up'],
    ['rate_limited', 'Try again in 15 minutes. Nothing on this phone has changed.'],
  ])('explains %s', async (code, expectedText) => {
    await openSignedIn();
    server.refuseRequest('createBackup', code);

    await pressButton('Back up now');

    expect(await waitForText(expectedText)).toBeOnTheScreen();
  });

  test('can be retried after a 5xx', async () => {
    await openSignedIn();
    server.refuseRequest('createBackup', 'internal_error');
    await pressButton('Back up now');
    await waitForText('Our server is having trouble');

    await pressButton('Try again');

    expect(await waitForText('Backup complete')).toBeOnTheScreen();
  });

  test('returns to the code screen after a 401', async () => {
    await openSignedIn();
    server.tokens.clear();

    await pressButton('Back up now');

    expect(await waitForText('Sign in again')).toBeOnTheScreen();
  });

  test('signs in again with a new code after a 401', async () => {
    await openSignedIn();
    server.tokens.clear();
    await pressButton('Back up now');
    await waitForText('Sign in again');

    await pressButton('Send a new code');
    await waitForText('Check your email');
    await fillField('6-digit code', server.codes.get(ACCOUNT_EMAIL));

    expect(await waitForText('Your latest 30 backups are kept.')).toBeOnTheScreen();
  });
});

describe('restoring', () => {
  test('says what will be replaced', async () => {
    await openSignedIn();

    await pressButton('Today, 10:00 AM, 1 bid');

    expect(
      screen.getByText(
        'Your 2 bids and your settings will be replaced by the 1 bid from today, 10:00 AM. This phone will be backed up first.',
      ),
    ).toBeOnTheScreen();
  });

  test('downloads nothing when the user cancels', async () => {
    await openSignedIn();

    await pressButton('Today, 10:00 AM, 1 bid');
    await pressButton('Cancel');
    await backUpNow();

    expect(server.operationIds).not.toContain('getBackup');
  });

  test('keeps the user on its screen until it ends', async () => {
    await openSignedIn();
    server.delayRequest('getBackup');
    await startRestore();

    await pressButton('Back');

    expect(screen.getByText('Getting your backup')).toBeOnTheScreen();
  });

  test.each([
    ['Update Bullfloat first', {formatVersion: 99}],
    ["That backup can't be read", {bids: [{id: 'bid-7'}]}],
  ])('says "%s" and keeps the bids', async (expectedText, payloadChanges) => {
    Object.assign(getServerBackups(server)[0].payload, payloadChanges);
    const {store} = await openSignedIn();

    await startRestore();
    await waitForText(expectedText);

    expect(getUserData(store).bids).toEqual(LOCAL_BIDS);
  });

  test('can be retried after a 5xx', async () => {
    const {store} = await openSignedIn();
    server.refuseRequest('getBackup', 'database_unavailable');
    await startRestore();
    await waitForText('Our server is having trouble');

    await pressButton('Try again');
    await pressButton('Replace and restore');
    await waitForText('Restored from today, 10:00 AM');

    expect(getUserData(store).bids).toEqual(REMOTE_BIDS);
  });

  test('reloads a list that failed to load', async () => {
    server.dropRequest('listBackups');
    await openSignedIn();

    await pressButton('Reload');

    expect(await waitForText('1 bid')).toBeOnTheScreen();
  });
});

describe('with an expired subscription', () => {
  const entitlement = {
    active: false,
    productId: 'yearly',
    expiresAt: '2027-01-01T00:00:00.000Z',
    inTrial: false,
  };

  test('a backup holds every bid', async () => {
    await openSignedIn({entitlement});

    await backUpNow();

    expect(getServerBackups(server)[0].payload.bids).toEqual(LOCAL_BIDS);
  });

  test('a restore works', async () => {
    const {store} = await openSignedIn({entitlement});

    await startRestore();
    await waitForText('Backup restored');

    expect(getUserData(store).bids).toEqual(REMOTE_BIDS);
  });
});

describe('the account', () => {
  test('signs out when revoking the token fails', async () => {
    await openSignedIn();
    server.dropRequest('revokeToken');

    await selectMenuItem('Sign out');

    expect(screen.getByText('Keep your bids safe')).toBeOnTheScreen();
  });

  test('says how many backups its deletion removes', async () => {
    await openSignedIn();

    await selectMenuItem('Delete account');

    expect(screen.getByText(/and its 1 backup will be deleted for good/)).toBeOnTheScreen();
  });

  test('is deleted after the confirmation', async () => {
    await openSignedIn();
    await selectMenuItem('Delete account');

    await pressButton('Delete for good');
    await waitForText('Account deleted');

    expect(server.accounts.size).toBe(0);
  });

  test('reports a deletion that failed', async () => {
    const {services} = await openSignedIn();
    await selectMenuItem('Delete account');
    services.network.isConnected = false;

    await pressButton('Delete for good');

    expect(screen.getByText("You're offline")).toBeOnTheScreen();
  });
});
