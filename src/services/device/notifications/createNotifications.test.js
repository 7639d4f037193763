const REMINDER = {
  id: 'bid-1',
  fireAt: 1900000000000,
  title: 'Follow up with A & B <West>',
  body: 'Cracks <1/8"',
};

// Notifee's own validation runs here, against a mock of its native module. It reads the platform
// when it is imported.
const loadNotifications = platform => {
  jest.resetModules();
  const {NativeModules, Platform} = require('react-native');
  const triggers = [];
  const nativeModule = {
    ANDROID_API_LEVEL: 36,
    addListener: jest.fn(),
    cancelAllNotificationsWithIds: jest.fn(),
    createChannel: jest.fn().mockResolvedValue(),
    createTriggerNotification: async (notification, trigger) =>
      triggers.push({notification, trigger}),
    getDisplayedNotifications: async () => [{id: 'bid-2', notification: {id: 'bid-2'}}],
    getTriggerNotifications: async () => triggers,
    removeListeners: jest.fn(),
    setNotificationCategories: jest.fn(),
  };
  Platform.OS = platform;
  NativeModules.NotifeeApiModule = nativeModule;

  const {createNotifications} = require('./createNotifications');
  return {notifications: createNotifications({}), nativeModule, triggers};
};

const scheduleReminder = async platform => {
  const context = loadNotifications(platform);
  await context.notifications.schedule(REMINDER);
  return {...context, ...context.triggers[0]};
};

beforeEach(() => {
  jest.useFakeTimers({now: 1800000000000});
});

describe.each(['ios', 'android'])('on %s', platform => {
  test('lists a reminder exactly as it was scheduled', async () => {
    const {notifications} = await scheduleReminder(platform);

    expect(await notifications.getScheduled()).toEqual([REMINDER]);
  });

  test('lists the ids of the displayed reminders', async () => {
    const {notifications} = loadNotifications(platform);

    expect(await notifications.getDisplayedIds()).toEqual(['bid-2']);
  });

  test('schedules one trigger that is not an exact alarm', async () => {
    const {trigger} = await scheduleReminder(platform);

    expect(trigger).toEqual({type: 0, timestamp: 1900000000000, repeatFrequency: -1});
  });

  test('rejects a time that is not in the future', async () => {
    const {notifications} = loadNotifications(platform);

    await expect(
      notifications.schedule({...REMINDER, fireAt: 1800000000000}),
    ).rejects.toMatchObject({code: 'failed'});
  });
});

describe('on Android', () => {
  test('creates the channel that the notification names', async () => {
    const {nativeModule, notification} = await scheduleReminder('android');

    expect(nativeModule.createChannel.mock.lastCall[0].id).toBe('follow-up');
    expect(notification.android.channelId).toBe('follow-up');
  });

  test('launches the app on a tap', async () => {
    const {notification} = await scheduleReminder('android');

    expect(notification.android.pressAction).toEqual({id: 'default', launchActivity: 'default'});
  });

  test('offers Snooze without launching the app', async () => {
    const {notification} = await scheduleReminder('android');

    expect(notification.android.actions).toEqual([{title: 'Snooze', pressAction: {id: 'snooze'}}]);
  });

  test('escapes text that would be parsed as HTML', async () => {
    const {notification} = await scheduleReminder('android');

    expect(notification).toMatchObject({
      title: 'Follow up with A &amp; B &lt;West&gt;',
      body: 'Cracks &lt;1/8&quot;',
    });
  });

  test('cancels both the pending and the displayed notification', async () => {
    const {notifications, nativeModule} = loadNotifications('android');
    const ALL_TYPES = 0;

    await notifications.cancel('bid-1');

    expect(nativeModule.cancelAllNotificationsWithIds).toHaveBeenCalledWith(
      ['bid-1'],
      ALL_TYPES,
      undefined,
    );
  });
});

describe('on iOS', () => {
  test('offers Snooze through the category that the notification names', async () => {
    const {nativeModule, notification} = await scheduleReminder('ios');

    expect(nativeModule.setNotificationCategories).toHaveBeenCalledWith([
      {id: 'follow-up', actions: [{id: 'snooze', title: 'Snooze'}]},
    ]);
    expect(notification.ios.categoryId).toBe('follow-up');
  });

  test('leaves text as typed', async () => {
    const {notification} = await scheduleReminder('ios');

    expect(notification.title).toBe('Follow up with A & B <West>');
  });
});
