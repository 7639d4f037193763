import {screen} from '@testing-library/react-native';
import {buildBid, buildData, buildProfile, buildSentBid} from '~dev/builders';
import {SAMPLE_IMAGE_URI} from '~dev/fakes/sampleImage';
import {
  openBackupFromOnboarding,
  openBackupFromSettings,
  signInWithCode,
  waitForText,
} from '~test/actions/backup';
import {fillField, pressButton} from '~test/actions/controls';
import {getServerBackups, setUpFakeServer, uploadBackup} from '~test/fakeServer';
import {getDataAfterRelaunch, getUserData} from '~test/store/launchStore';

const DATA = buildData({
  profile: buildProfile({logoLocalUri: SAMPLE_IMAGE_URI}),
  settings: {rates: {concretePerYdCents: 19500}, followUpDays: 5},
  bids: [buildSentBid({number: 1}), buildBid({number: 2, customer: {name: 'Okafor'}})],
});

const server = setUpFakeServer();

const restoreOnNewPhone = async () => {
  const app = await openBackupFromOnboarding(server);
  await signInWithCode(server);
  await pressButton(/2 bids/);
  await pressButton('Restore');
  await waitForText('Backup restored');
  return app;
};

test('acceptance check 11: a backup from one phone gives an empty phone all bids, the settings and the logo', async () => {
  await openBackupFromSettings(server, DATA);
  await signInWithCode(server);
  await pressButton('Back up now');
  await waitForText('2 bids');
  screen.unmount();

  const {services} = await restoreOnNewPhone();

  expect(screen.getAllByRole('button', {name: /^(Alvarez|Okafor)/})).toHaveLength(2);
  expect(await getDataAfterRelaunch(services.storage)).toEqual({
    ...DATA,
    profile: {...DATA.profile, logoRemoteUrl: expect.stringMatching('^/media/logo/')},
  });
});

test('acceptance check 12: backing up in airplane mode says "You\'re offline" and changes no data', async () => {
  const {services, store} = await openBackupFromSettings(server, DATA);
  await signInWithCode(server);
  services.network.isConnected = false;

  await pressButton('Back up now');

  expect(screen.getByText("You're offline")).toBeOnTheScreen();
  expect(getUserData(store)).toEqual(DATA);
  expect(getServerBackups(server)).toEqual([]);
});

describe('on a restored phone', () => {
  let services;

  beforeEach(async () => {
    await uploadBackup(server, DATA);
    ({services} = await restoreOnNewPhone());
  });

  test('the quote shows the logo', async () => {
    await pressButton(/^Alvarez/);
    await pressButton('Preview Quote');

    expect(screen.getByLabelText('Company logo')).toHaveProp('source', {uri: SAMPLE_IMAGE_URI});
  });

  test('a sent bid has the total that the customer holds', async () => {
    await pressButton(/^Alvarez/);
    await pressButton('Preview Quote');

    expect(screen.getAllByText('$3,420.78')).not.toHaveLength(0);
  });

  test('the reminder of an active bid is scheduled', () => {
    expect(services.notifications.scheduled).toMatchObject([
      {id: 'bid-1', fireAt: Date.parse('2027-03-07T15:00:00.000Z')},
    ]);
  });

  test('the next bid takes the next number', async () => {
    await pressButton('New Bid');
    await pressButton('Start free trial');
    await pressButton('New Bid');
    await fillField('Customer name', 'Chen');
    await pressButton('Save');

    expect(screen.getByText('#3')).toBeOnTheScreen();
  });
});
