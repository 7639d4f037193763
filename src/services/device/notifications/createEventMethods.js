import notifee, {EventType} from '@notifee/react-native';
import {withServiceError} from '../withServiceError';
import {parseNotification, SNOOZE_ACTION} from './notificationContent';

const PRESS_TYPES = [EventType.PRESS, EventType.ACTION_PRESS];

// Android omits `pressAction` when it reads the notification from the launch intent.
const isSnooze = press => press.pressAction?.id === SNOOZE_ACTION.id;

/**
 * Delivers each press once. A tap goes to the listeners, or waits for `getInitialEvent` when there
 * are none. A Snooze goes to the listeners while the app is on screen, and otherwise to the
 * background handler.
 */
export const createEventMethods = () => {
  const listeners = new Set();
  const deliveredKeys = new Set();
  let backgroundHandler = null;
  let pendingTap = null;

  // Returns null for a repeat: the press that launches the app is also reported as an event.
  const takeEvent = press => {
    const {id, fireAt} = parseNotification(press.notification);
    const type = isSnooze(press) ? 'snooze' : 'open';
    const key = `${type}:${id}:${fireAt}`;
    if (deliveredKeys.has(key)) {
      return null;
    }
    deliveredKeys.add(key);
    return {type, bidId: id};
  };

  const getReceivers = (press, isBackground) =>
    isSnooze(press) && (isBackground || listeners.size === 0)
      ? [backgroundHandler]
      : [...listeners];

  const handleEvent = async ({type, detail: press}, {isBackground}) => {
    if (!PRESS_TYPES.includes(type)) {
      return;
    }
    const receivers = getReceivers(press, isBackground);
    if (receivers.length === 0) {
      pendingTap = press;
      return;
    }
    const event = takeEvent(press);
    if (event) {
      await Promise.all(receivers.map(receiver => receiver(event)));
    }
  };

  notifee.onForegroundEvent(event => handleEvent(event, {isBackground: false}));
  // Android reports the tap that brings the app to the foreground as a background event.
  notifee.onBackgroundEvent(event => handleEvent(event, {isBackground: true}));

  return {
    getInitialEvent: withServiceError(async () => {
      const press = pendingTap ?? (await notifee.getInitialNotification());
      pendingTap = null;
      // A Snooze is reported here too, although the background handler has received it.
      return press && !isSnooze(press) ? takeEvent(press) : null;
    }),

    subscribe: listener => {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },

    /** Call this while the entry point runs, before the first event can arrive. */
    setBackgroundHandler: handler => {
      backgroundHandler = handler;
    },
  };
};
