import notifee, {EventType} from '@notifee/react-native';
import {createEventMethods} from './createEventMethods';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));

const buildEvent = (type, actionId, fireAt = '1000') => ({
  type,
  detail: {notification: {id: 'bid-1', data: {fireAt}}, pressAction: actionId && {id: actionId}},
});

const TAP = buildEvent(EventType.PRESS, 'default');
const SNOOZE = buildEvent(EventType.ACTION_PRESS, 'snooze');

const emitForegroundEvent = event => notifee.onForegroundEvent.mock.lastCall[0](event);
const emitBackgroundEvent = event => notifee.onBackgroundEvent.mock.lastCall[0](event);

let events;
let listener;
let backgroundHandler;

beforeEach(() => {
  notifee.getInitialNotification.mockResolvedValue(null);
  listener = jest.fn();
  backgroundHandler = jest.fn();
  events = createEventMethods();
  events.setBackgroundHandler(backgroundHandler);
});

describe('a tap', () => {
  test.each([
    ['foreground', emitForegroundEvent],
    ['background', emitBackgroundEvent],
  ])('reaches the listener as a %s event', async (_, emitEvent) => {
    events.subscribe(listener);

    await emitEvent(TAP);

    expect(listener.mock.calls).toEqual([[{type: 'open', bidId: 'bid-1'}]]);
  });

  test('does not reach a listener that has unsubscribed', async () => {
    const unsubscribe = events.subscribe(listener);
    unsubscribe();

    await emitForegroundEvent(TAP);

    expect(listener).not.toHaveBeenCalled();
  });

  test('becomes the initial event when it arrives before any listener', async () => {
    await emitForegroundEvent(TAP);

    expect(await events.getInitialEvent()).toEqual({type: 'open', bidId: 'bid-1'});
  });

  test("is read from Android's launch intent, which has no press action", async () => {
    notifee.getInitialNotification.mockResolvedValue({notification: TAP.detail.notification});

    expect(await events.getInitialEvent()).toEqual({type: 'open', bidId: 'bid-1'});
  });

  test('that launched the app does not also reach the listener', async () => {
    notifee.getInitialNotification.mockResolvedValue(TAP.detail);
    events.subscribe(listener);
    await events.getInitialEvent();

    await emitForegroundEvent(TAP);

    expect(listener).not.toHaveBeenCalled();
  });
});

describe('Snooze', () => {
  test('reaches only the listener in the foreground', async () => {
    events.subscribe(listener);

    await emitForegroundEvent(SNOOZE);

    expect(listener.mock.calls).toEqual([[{type: 'snooze', bidId: 'bid-1'}]]);
    expect(backgroundHandler).not.toHaveBeenCalled();
  });

  test('reaches only the background handler in the background', async () => {
    events.subscribe(listener);

    await emitBackgroundEvent(SNOOZE);

    expect(backgroundHandler.mock.calls).toEqual([[{type: 'snooze', bidId: 'bid-1'}]]);
    expect(listener).not.toHaveBeenCalled();
  });

  test('reaches the background handler when there is no listener yet', async () => {
    await emitForegroundEvent(SNOOZE);

    expect(backgroundHandler).toHaveBeenCalledTimes(1);
  });

  test('keeps the background task running until the handler settles', async () => {
    backgroundHandler.mockRejectedValue(new Error('Disk full'));

    await expect(emitBackgroundEvent(SNOOZE)).rejects.toThrow('Disk full');
  });

  test('is delivered once when it arrives twice', async () => {
    await emitBackgroundEvent(SNOOZE);
    await emitBackgroundEvent(SNOOZE);

    expect(backgroundHandler).toHaveBeenCalledTimes(1);
  });

  test("is delivered again for the bid's next reminder", async () => {
    await emitBackgroundEvent(SNOOZE);
    await emitBackgroundEvent(buildEvent(EventType.ACTION_PRESS, 'snooze', '2000'));

    expect(backgroundHandler).toHaveBeenCalledTimes(2);
  });

  test('is not an initial event', async () => {
    notifee.getInitialNotification.mockResolvedValue(SNOOZE.detail);

    expect(await events.getInitialEvent()).toBeNull();
  });
});

test.each(['DELIVERED', 'DISMISSED', 'APP_BLOCKED'])('ignores a %s event', async typeName => {
  events.subscribe(listener);

  await emitForegroundEvent(buildEvent(EventType[typeName]));

  expect(listener).not.toHaveBeenCalled();
});
