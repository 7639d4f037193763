import {act, screen} from '@testing-library/react-native';
import {buildData, buildOverdueBid, buildSentBid} from '~dev/builders';
import {createFakeServices} from '~dev/fakes/createFakeServices';
import {registerApp} from '~registerApp';
import {fillField, getHeading, openSetting, pressButton} from '~test/actions/controls';
import {renderApp, setAppState} from '~test/renderApp';
import {createLoadedStore, getDataAfterRelaunch} from '~test/store/launchStore';

const OVERDUE_BID = buildOverdueBid();
const TAP = {type: 'open', bidId: 'bid-1'};
const SNOOZE = {type: 'snooze', bidId: 'bid-1'};
const NEXT_REMINDER = {id: 'bid-1', fireAt: Date.parse('2027-03-09T15:00:00.000Z')};

const tapReminder = services => act(() => services.notifications.emitBackgroundEvent(TAP));

describe('reminders are scheduled', () => {
  test('at launch', async () => {
    const {services} = await renderApp({bids: [buildSentBid()]});

    expect(services.notifications.scheduled).toMatchObject([NEXT_REMINDER]);
  });

  test('on a return to the foreground', async () => {
    const {services} = await renderApp({bids: [buildSentBid()]});
    services.notifications.scheduled = [];

    await setAppState('active');

    expect(services.notifications.scheduled).toMatchObject([NEXT_REMINDER]);
  });
});

describe('a tap on a reminder', () => {
  test('opens its bid from a cold start', async () => {
    const services = createFakeServices();
    services.notifications.initialEvent = TAP;

    await renderApp({bids: [OVERDUE_BID], services});

    expect(getHeading('Alvarez')).toBeOnTheScreen();
  });

  test('opens its bid from the background', async () => {
    const {services} = await renderApp({bids: [OVERDUE_BID]});

    await tapReminder(services);

    expect(getHeading('Alvarez')).toBeOnTheScreen();
  });

  test('does not open a bid that is already open', async () => {
    const {services} = await renderApp({bids: [OVERDUE_BID]});
    await pressButton(/^Alvarez/);

    await tapReminder(services);
    await pressButton('Back');

    expect(getHeading('Bids')).toBeOnTheScreen();
  });

  test('says so when its bid was deleted', async () => {
    const {services} = await renderApp();

    await tapReminder(services);

    expect(screen.getByText('That bid is no longer on this phone.')).toBeOnTheScreen();
  });

  test('keeps the unsaved input of an open form', async () => {
    const {services} = await renderApp({bids: [OVERDUE_BID]});
    await openSetting('Quotes and follow-up');
    await fillField('Terms', 'Net 15');

    await tapReminder(services);
    await pressButton('Back');

    expect(screen.getByLabelText('Terms')).toHaveDisplayValue('Net 15');
  });
});

test('Snooze in the foreground removes the overdue badge', async () => {
  const {services} = await renderApp({bids: [OVERDUE_BID]});
  expect(screen.getByText('Overdue')).toBeOnTheScreen();

  await act(async () => services.notifications.emitForegroundEvent(SNOOZE));

  expect(screen.queryByText('Overdue')).toBeNull();
});

describe('Snooze with the app closed', () => {
  const registerClosedApp = async () => {
    const services = createFakeServices();
    await createLoadedStore({services, data: buildData({bids: [OVERDUE_BID]})});
    registerApp(services);
    return services;
  };

  test('is stored before the handler resolves', async () => {
    const {notifications, storage} = await registerClosedApp();

    await notifications.emitBackgroundEvent(SNOOZE);

    const {bids} = await getDataAfterRelaunch(storage);
    expect(bids[0].lastFollowUpAt).toBe('2027-03-02T15:00:00.000Z');
  });

  test('schedules the next reminder', async () => {
    const {notifications} = await registerClosedApp();

    await notifications.emitBackgroundEvent(SNOOZE);

    expect(notifications.scheduled).toMatchObject([NEXT_REMINDER]);
  });

  test('writes nothing when loading fails', async () => {
    const {notifications, storage} = await registerClosedApp();
    const expectedRows = {...storage.rows};
    storage.fault = {type: 'fail', methods: ['getMany']};

    await notifications.emitBackgroundEvent(SNOOZE);

    expect(storage.rows).toEqual(expectedRows);
  });

  test('cancels no reminder when loading fails', async () => {
    const {notifications, storage} = await registerClosedApp();
    notifications.scheduled = [NEXT_REMINDER];
    storage.fault = {type: 'fail', methods: ['getMany']};

    await notifications.emitBackgroundEvent(SNOOZE);

    expect(notifications.scheduled).toEqual([NEXT_REMINDER]);
  });
});

describe('with notifications denied', () => {
  const openFollowUpSettings = async () => {
    const {services} = await renderApp();
    services.notifications.permission = 'denied';
    await openSetting('Quotes and follow-up');
    return services;
  };

  test("a notice opens the phone's settings", async () => {
    const {notifications} = await openFollowUpSettings();

    await pressButton('Open phone settings');

    expect(notifications.settingsOpenCount).toBe(1);
  });

  test('the notice disappears once they are allowed there', async () => {
    const {notifications} = await openFollowUpSettings();
    expect(screen.getByText('Reminders are off')).toBeOnTheScreen();

    notifications.permission = 'granted';
    await setAppState('active');

    expect(screen.queryByText('Reminders are off')).toBeNull();
  });
});
