import notifee, {TriggerType} from '@notifee/react-native';
import {withServiceError} from '../withServiceError';
import {createEventMethods} from './createEventMethods';
import {createPermissionMethods} from './createPermissionMethods';
import {
  ANDROID_CHANNEL,
  buildNotification,
  IOS_CATEGORY,
  parseNotification,
} from './notificationContent';

const getScheduled = async () => {
  const triggers = await notifee.getTriggerNotifications();
  return triggers.map(({notification}) => parseNotification(notification));
};

const getDisplayedIds = async () => {
  const displayed = await notifee.getDisplayedNotifications();
  return displayed.map(({id}) => id);
};

const scheduleReminder = async reminder => {
  // Each of these is idempotent, and does nothing on the other platform.
  await notifee.createChannel(ANDROID_CHANNEL);
  await notifee.setNotificationCategories([IOS_CATEGORY]);

  // Without `alarmManager`, Android uses WorkManager, which needs no exact-alarm permission.
  const trigger = {type: TriggerType.TIMESTAMP, timestamp: reminder.fireAt};
  await notifee.createTriggerNotification(buildNotification(reminder), trigger);
};

export const createNotifications = ({storage}) => ({
  ...createPermissionMethods({storage}),
  ...createEventMethods(),
  getScheduled: withServiceError(getScheduled),
  getDisplayedIds: withServiceError(getDisplayedIds),
  schedule: withServiceError(scheduleReminder),
  cancel: withServiceError(id => notifee.cancelNotification(id)),
});
