import {buildBid, buildOverdueBid, buildSentBid, TEST_NOW} from '~dev/builders';
import {createFakeServices} from '~dev/fakes/createFakeServices';
import {installFakeClock} from '~test/clock';
import {createTestStore} from '~test/store/createTestStore';
import {deleteBid} from './bidsSlice';
import {reconcileReminders, requestReminderPermission} from './reminderThunks';

const ACTIVE_BID = buildSentBid();
const OVERDUE_BID = buildOverdueBid({number: 99});
const DELAYED_REMINDER = {id: 'bid-99', fireAt: Date.parse('2027-03-01T15:00:00.000Z')};

// Each is sent a minute before the previous one, so bid-1 is due last.
const FIFTY_ONE_BIDS = Array.from({length: 51}, (_, index) =>
  buildSentBid({number: index + 1, sentAt: new Date(TEST_NOW - index * 60_000).toISOString()}),
);

const createStoreWithBids = bids => {
  const services = createFakeServices();
  return {notifications: services.notifications, store: createTestStore({services, bids})};
};

const getScheduledIds = notifications => notifications.scheduled.map(({id}) => id);

beforeEach(installFakeClock);

describe('reconcileReminders', () => {
  test('schedules a reminder at the due time of an active bid', async () => {
    const {notifications, store} = createStoreWithBids([ACTIVE_BID]);

    await store.dispatch(reconcileReminders());

    expect(notifications.scheduled).toEqual([
      {
        id: 'bid-1',
        fireAt: Date.parse('2027-03-09T15:00:00.000Z'),
        title: 'Follow up with Alvarez',
        body: 'Driveway (#1): $3,420.78 is waiting on an answer.',
      },
    ]);
  });

  test('schedules nothing for a draft, a decided or an overdue bid', async () => {
    const {notifications, store} = createStoreWithBids([
      buildBid(),
      buildSentBid({number: 2, status: 'lost'}),
      OVERDUE_BID,
    ]);
    const schedule = jest.spyOn(notifications, 'schedule');

    await store.dispatch(reconcileReminders());

    expect(schedule).not.toHaveBeenCalled();
  });

  test('schedules the earliest 50 due times', async () => {
    const {notifications, store} = createStoreWithBids(FIFTY_ONE_BIDS);

    await store.dispatch(reconcileReminders());

    expect(notifications.scheduled).toHaveLength(50);
    expect(getScheduledIds(notifications)).not.toContain('bid-1');
  });

  test('schedules the 51st due time once there is room', async () => {
    const {notifications, store} = createStoreWithBids(FIFTY_ONE_BIDS);
    await store.dispatch(reconcileReminders());
    store.dispatch(deleteBid('bid-2'));

    await store.dispatch(reconcileReminders());

    expect(getScheduledIds(notifications)).toContain('bid-1');
  });

  test('does not reschedule an unchanged reminder', async () => {
    const {notifications, store} = createStoreWithBids([ACTIVE_BID]);
    await store.dispatch(reconcileReminders());
    const schedule = jest.spyOn(notifications, 'schedule');

    await store.dispatch(reconcileReminders());

    expect(schedule).not.toHaveBeenCalled();
  });

  test('keeps a due reminder that the phone has not delivered yet', async () => {
    const {notifications, store} = createStoreWithBids([OVERDUE_BID]);
    notifications.scheduled = [DELAYED_REMINDER];

    await store.dispatch(reconcileReminders());

    expect(notifications.scheduled).toEqual([DELAYED_REMINDER]);
  });

  test('keeps only the displayed reminders of overdue bids', async () => {
    const {notifications, store} = createStoreWithBids([ACTIVE_BID, OVERDUE_BID]);
    notifications.displayedIds = ['bid-1', 'bid-99', 'deleted-bid'];

    await store.dispatch(reconcileReminders());

    expect(notifications.displayedIds).toEqual(['bid-99']);
  });

  test('leaves no reminder for a bid that is deleted during a slow run', async () => {
    const {notifications, store} = createStoreWithBids([ACTIVE_BID]);
    const {schedule} = notifications;
    notifications.schedule = reminder =>
      new Promise(resolve => setTimeout(() => resolve(schedule(reminder)), 1000));
    store.dispatch(reconcileReminders());
    await jest.advanceTimersByTimeAsync(500);

    store.dispatch(deleteBid('bid-1'));
    store.dispatch(reconcileReminders());
    await jest.advanceTimersByTimeAsync(1000);

    expect(notifications.scheduled).toEqual([]);
  });

  test.each(['getScheduled', 'getDisplayedIds', 'cancel', 'schedule'])(
    'continues after a failed call of %s',
    async method => {
      const {notifications, store} = createStoreWithBids([ACTIVE_BID, buildSentBid({number: 2})]);
      notifications.displayedIds = ['deleted-bid'];
      jest.spyOn(notifications, method).mockRejectedValueOnce(new Error(`${method} failed`));

      await store.dispatch(reconcileReminders());

      expect(getScheduledIds(notifications)).toContain('bid-2');
    },
  );
});

describe('requestReminderPermission', () => {
  test('schedules the reminders once permission is granted', async () => {
    const {notifications, store} = createStoreWithBids([ACTIVE_BID]);

    await store.dispatch(requestReminderPermission());

    expect(getScheduledIds(notifications)).toEqual(['bid-1']);
  });

  test('does not ask again after a denial', async () => {
    const {notifications, store} = createStoreWithBids([]);
    notifications.permission = 'denied';

    await store.dispatch(requestReminderPermission());

    expect(notifications.permissionRequestCount).toBe(0);
  });

  test('resolves when the request fails', async () => {
    const {notifications, store} = createStoreWithBids([]);
    jest.spyOn(notifications, 'requestPermission').mockRejectedValue(new Error('No activity'));

    await expect(store.dispatch(requestReminderPermission())).resolves.toBeUndefined();
  });
});
