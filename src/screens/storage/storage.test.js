import {act, screen} from '@testing-library/react-native';
import {createFakeServices} from '~dev/fakes/createFakeServices';
import {createFakeStorage} from '~dev/fakes/createFakeStorage';
import {FORMAT_VERSION} from '~domain/migrations';
import {editBid} from '~redux/reducers/bidThunks';
import {
  fillField,
  getButton,
  getHeading,
  openSetting,
  openTab,
  pressButton,
} from '~test/actions/controls';
import {DRAFT_BID_ID, DRAFT_KEY, FORMAT_1_ROWS} from '~test/fixtures/format1';
import {advanceTime, renderAppFromStorage, setAppState} from '~test/renderApp';

const launchOnStorage = async ({changedRows, fault = null} = {}) => {
  const storage = createFakeStorage({rows: {...FORMAT_1_ROWS, ...changedRows}});
  storage.fault = fault;
  const {services, store} = await renderAppFromStorage(createFakeServices({storage}));
  return {splash: services.splash, storage, store};
};

const editDraft = store =>
  act(async () => store.dispatch(editBid(DRAFT_BID_ID, {notes: 'Gate code 4417'})));

const queryBidsTab = () => screen.queryByRole('tab', {name: 'Bids'});

describe('the splash', () => {
  test('hides once the data has loaded', async () => {
    const {splash} = await launchOnStorage();

    expect(splash.isVisible).toBe(false);
  });

  test('hides when the load fails', async () => {
    const {splash} = await launchOnStorage({fault: {type: 'fail'}});

    expect(splash.isVisible).toBe(false);
  });

  test('is replaced by a progress indicator after 3 s', async () => {
    const {splash} = await launchOnStorage({fault: {type: 'hang'}});
    expect(splash.isVisible).toBe(true);

    await advanceTime(3000);

    expect(splash.isVisible).toBe(false);
    expect(screen.getByRole('progressbar', {name: 'Opening your bids'})).toBeOnTheScreen();
  });
});

describe('after a failed load', () => {
  let storage;

  beforeEach(async () => {
    ({storage} = await launchOnStorage({fault: {type: 'fail', methods: ['getMany']}}));
  });

  test('Try again opens the app once storage works', async () => {
    storage.fault = null;

    await pressButton('Try again');

    expect(queryBidsTab()).toBeOnTheScreen();
  });

  test('Try again says when it fails too', async () => {
    await pressButton('Try again');

    expect(screen.getByText("Your bids still didn't open.")).toBeOnTheScreen();
  });

  test('Start empty writes nothing when it is cancelled', async () => {
    await pressButton('Start empty');
    await pressButton('Cancel');

    expect(storage.rows).toEqual(FORMAT_1_ROWS);
  });

  test('Start empty leads to the offer to restore a backup', async () => {
    await pressButton('Start empty');
    await pressButton('Start with no bids');

    expect(getButton('Restore from a backup')).toBeOnTheScreen();
  });

  test('Start empty says when it cannot write', async () => {
    storage.fault = {type: 'fail'};

    await pressButton('Start empty');
    await pressButton('Start with no bids');

    expect(screen.getByText("Couldn't start empty. Your phone may be full.")).toBeOnTheScreen();
  });
});

test('asks for an update when a newer app saved the data', async () => {
  const manifest = JSON.stringify({formatVersion: FORMAT_VERSION + 1});

  await launchOnStorage({changedRows: {'data/1/manifest': manifest}});

  expect(getHeading('Update Bullfloat')).toBeOnTheScreen();
});

test('reports an unreadable bid until the notice is dismissed', async () => {
  await launchOnStorage({changedRows: {[DRAFT_KEY]: '{'}});
  expect(screen.getByText("1 bid didn't open")).toBeOnTheScreen();

  // The Bids tab has a second Dismiss, on its backup prompt.
  await openTab('Settings');
  await pressButton('Dismiss');

  expect(screen.queryByText("1 bid didn't open")).not.toBeOnTheScreen();
});

test('keeps the notice of an unreadable bid on another screen', async () => {
  await launchOnStorage({changedRows: {[DRAFT_KEY]: '{'}});

  await openSetting('Company profile');

  expect(screen.getByText("1 bid didn't open")).toBeOnTheScreen();
});

test('stores an edit as soon as the app leaves the foreground', async () => {
  const {storage, store} = await launchOnStorage();
  await editDraft(store);

  await setAppState('background');

  expect(storage.rows[DRAFT_KEY]).toContain('Gate code 4417');
});

describe('a failed write', () => {
  let storage;

  beforeEach(async () => {
    const app = await launchOnStorage();
    storage = app.storage;
    storage.fault = {type: 'fail'};
    await editDraft(app.store);
    await advanceTime(100);
  });

  test('stays on screen while retries fail', async () => {
    await advanceTime(60_000);

    expect(screen.getByText('Changes not saved yet')).toBeOnTheScreen();
  });

  test('is retried until it succeeds', async () => {
    await advanceTime(60_000);
    storage.fault = null;

    await advanceTime(5000);

    expect(storage.rows[DRAFT_KEY]).toContain('Gate code 4417');
    expect(screen.queryByText('Changes not saved yet')).not.toBeOnTheScreen();
  });

  test('leaves an open form as it is when the notice goes away', async () => {
    await openSetting('Company profile');
    await fillField('License no.', 'C-8 7');
    storage.fault = null;

    await advanceTime(5000);

    expect(screen.getByLabelText('License no.')).toHaveDisplayValue('C-8 7');
  });
});
