import {createServiceError} from '~services/createServiceError';

// Android's limit. iOS allows 64.
const MAX_SCHEDULED_COUNT = 50;

const assertValidNotification = ({id, fireAt}) => {
  if (typeof id !== 'string' || id === '') {
    throw createServiceError('failed', `id must be a non-empty string, received ${id}.`);
  }
  if (typeof fireAt !== 'number' || !(fireAt > Date.now())) {
    throw createServiceError('failed', `fireAt must be a future time in ms, received ${fireAt}.`);
  }
};

export const createFakeNotifications = () => {
  const listeners = new Set();
  let backgroundHandler = null;

  const notifications = {
    permission: 'undetermined',
    permissionRequestCount: 0,
    settingsOpenCount: 0,
    scheduled: [],
    displayedIds: [],
    /** The event that launched the app. As on a phone, it is reported once. */
    initialEvent: null,

    getPermission: async () => notifications.permission,

    requestPermission: async () => {
      notifications.permissionRequestCount += 1;
      if (notifications.permission === 'undetermined') {
        notifications.permission = 'granted';
      }
      return notifications.permission;
    },

    openSettings: async () => {
      notifications.settingsOpenCount += 1;
    },

    getScheduled: async () => notifications.scheduled.map(notification => ({...notification})),

    getDisplayedIds: async () => [...notifications.displayedIds],

    schedule: async ({id, fireAt, title, body}) => {
      assertValidNotification({id, fireAt});
      const others = notifications.scheduled.filter(notification => notification.id !== id);
      if (others.length >= MAX_SCHEDULED_COUNT) {
        throw createServiceError('failed', `${MAX_SCHEDULED_COUNT} notifications are pending.`);
      }
      notifications.scheduled = [...others, {id, fireAt, title, body}];
    },

    cancel: async id => {
      notifications.scheduled = notifications.scheduled.filter(
        notification => notification.id !== id,
      );
      notifications.displayedIds = notifications.displayedIds.filter(otherId => otherId !== id);
    },

    getInitialEvent: async () => {
      const event = notifications.initialEvent;
      notifications.initialEvent = null;
      return event;
    },

    subscribe: listener => {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },

    setBackgroundHandler: handler => {
      backgroundHandler = handler;
    },

    /** Delivers `{type: 'open' | 'snooze', bidId}` as while the app is on screen. */
    emitForegroundEvent: event => listeners.forEach(listener => listener(event)),

    /**
     * Delivers the event as while the app is off screen. A Snooze goes to the background handler,
     * after which a phone may kill the app. A tap goes to the listeners, or launches the app.
     */
    emitBackgroundEvent: async event => {
      if (event.type === 'snooze') {
        await backgroundHandler(event);
      } else if (listeners.size > 0) {
        notifications.emitForegroundEvent(event);
      } else {
        notifications.initialEvent = event;
      }
    },
  };
  return notifications;
};
