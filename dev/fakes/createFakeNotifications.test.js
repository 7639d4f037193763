import {createFakeNotifications} from './createFakeNotifications';

const buildReminder = (id, fireAt = 2000) => ({id, fireAt, title: 'Follow up', body: 'Patio'});

const createFullNotifications = async () => {
  const notifications = createFakeNotifications();
  for (let index = 0; index < 50; index += 1) {
    await notifications.schedule(buildReminder(`bid-${index}`));
  }
  return notifications;
};

beforeEach(() => {
  jest.useFakeTimers({now: 1000});
});

test('rejects a time that is not in the future', async () => {
  await expect(createFakeNotifications().schedule(buildReminder('bid-1', 1000))).rejects.toThrow(
    'fireAt must be a future time',
  );
});

test('rejects a 51st pending notification', async () => {
  const notifications = await createFullNotifications();

  await expect(notifications.schedule(buildReminder('bid-50'))).rejects.toThrow('50 notifications');
});

test('replaces the notification that has the same id', async () => {
  const notifications = await createFullNotifications();

  await notifications.schedule(buildReminder('bid-7', 3000));

  expect(notifications.scheduled.filter(({id}) => id === 'bid-7')).toMatchObject([{fireAt: 3000}]);
});

test('reports a tap that launches the app as the initial event, once', async () => {
  const notifications = createFakeNotifications();

  await notifications.emitBackgroundEvent({type: 'open', bidId: 'bid-1'});

  expect(await notifications.getInitialEvent()).toEqual({type: 'open', bidId: 'bid-1'});
  expect(await notifications.getInitialEvent()).toBeNull();
});
