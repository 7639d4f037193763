import {buildBid, buildData, buildOverdueBid, buildSentBid, UNSENT_STATE} from '~dev/builders';
import {createFakeServices} from '~dev/fakes/createFakeServices';
import {installFakeClock} from '~test/clock';
import {createLoadedStore} from '~test/store/launchStore';
import {deleteBid} from './bidsSlice';
import {editBid, markBidSent, setBidStatus, snoozeBid, undoBidSend} from './bidThunks';
import {addReminderListeners} from './reminderListeners';
import {reconcileReminders} from './reminderThunks';
import {updateSettings} from './settingsSlice';
import {replaceStoredData} from './storageThunks';

const OVERDUE_BID = buildOverdueBid();

const createListeningStore = async bids => {
  const services = createFakeServices();
  const store = await createLoadedStore({services, data: buildData({bids})});
  await store.dispatch(reconcileReminders());
  store.dispatch(addReminderListeners());

  const dispatchAndSettle = async action => {
    store.dispatch(action);
    await jest.advanceTimersByTimeAsync(0);
  };
  return {notifications: services.notifications, dispatchAndSettle};
};

const getFireTimes = notifications =>
  notifications.scheduled.map(({fireAt}) => new Date(fireAt).toISOString());

beforeEach(installFakeClock);

describe('the scheduled reminder', () => {
  test('is created by a send', async () => {
    const {notifications, dispatchAndSettle} = await createListeningStore([buildBid()]);

    await dispatchAndSettle(markBidSent('bid-1'));

    expect(getFireTimes(notifications)).toEqual(['2027-03-09T15:00:00.000Z']);
  });

  test('is created again by Snooze', async () => {
    const {notifications, dispatchAndSettle} = await createListeningStore([OVERDUE_BID]);
    notifications.displayedIds = ['bid-1'];

    await dispatchAndSettle(snoozeBid('bid-1'));

    expect(getFireTimes(notifications)).toEqual(['2027-03-09T15:00:00.000Z']);
  });

  test.each([
    ['awarded', setBidStatus('bid-1', 'awarded')],
    ['lost', setBidStatus('bid-1', 'lost')],
    ['kept as a draft', undoBidSend('bid-1')],
    ['deleted', deleteBid('bid-1')],
  ])('is cancelled when its bid is %s', async (description, action) => {
    const {notifications, dispatchAndSettle} = await createListeningStore([
      buildSentBid({stateBeforeSend: UNSENT_STATE}),
    ]);

    await dispatchAndSettle(action);

    expect(notifications.scheduled).toEqual([]);
  });

  test('moves with followUpDays', async () => {
    const {notifications, dispatchAndSettle} = await createListeningStore([buildSentBid()]);

    await dispatchAndSettle(updateSettings({followUpDays: 3}));

    expect(getFireTimes(notifications)).toEqual(['2027-03-05T15:00:00.000Z']);
  });

  test("takes the customer's new name", async () => {
    const bid = buildSentBid();
    const {notifications, dispatchAndSettle} = await createListeningStore([bid]);

    await dispatchAndSettle(editBid('bid-1', {customer: {...bid.customer, name: 'Okafor'}}));

    expect(notifications.scheduled[0].title).toBe('Follow up with Okafor');
  });

  test('is replaced by those of a restore', async () => {
    const {notifications, dispatchAndSettle} = await createListeningStore([buildSentBid()]);

    await dispatchAndSettle(replaceStoredData(buildData({bids: [buildSentBid({number: 2})]})));

    expect(notifications.scheduled.map(({id}) => id)).toEqual(['bid-2']);
  });

  test('is not reconciled after an edit that cannot affect it', async () => {
    const {notifications, dispatchAndSettle} = await createListeningStore([buildSentBid()]);
    const getScheduled = jest.spyOn(notifications, 'getScheduled');

    await dispatchAndSettle(editBid('bid-1', {notes: 'Gate code 1234'}));

    expect(getScheduled).not.toHaveBeenCalled();
  });
});

test.each([
  ['awarded', setBidStatus('bid-1', 'awarded')],
  ['lost', setBidStatus('bid-1', 'lost')],
  ['snoozed', snoozeBid('bid-1')],
  ['deleted', deleteBid('bid-1')],
])('the displayed reminder is removed when its bid is %s', async (description, action) => {
  const {notifications, dispatchAndSettle} = await createListeningStore([OVERDUE_BID]);
  notifications.displayedIds = ['bid-1'];

  await dispatchAndSettle(action);

  expect(notifications.displayedIds).toEqual([]);
});

test.each([
  ['is requested when a draft is made Active by hand', setBidStatus('bid-1', 'active'), 1],
  [
    'is requested after a restore of an active bid',
    replaceStoredData(buildData({bids: [OVERDUE_BID]})),
    1,
  ],
  ['is not requested after a restore without one', replaceStoredData(buildData()), 0],
  ['is left to the send flow when a draft is sent', markBidSent('bid-1'), 0],
])('permission %s', async (description, action, expectedRequestCount) => {
  const {notifications, dispatchAndSettle} = await createListeningStore([buildBid()]);

  await dispatchAndSettle(action);

  expect(notifications.permissionRequestCount).toBe(expectedRequestCount);
});
