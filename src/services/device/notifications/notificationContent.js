import {AndroidImportance} from '@notifee/react-native';
import escapeHtml from 'escape-html';
import {Platform} from 'react-native';

export const SNOOZE_ACTION = {id: 'snooze', title: 'Snooze'};

export const ANDROID_CHANNEL = {
  id: 'follow-up',
  name: 'Follow-up reminders',
  importance: AndroidImportance.DEFAULT,
  sound: 'default',
};

export const IOS_CATEGORY = {id: 'follow-up', actions: [SNOOZE_ACTION]};

// Android parses the title and body as HTML, which would drop part of a name such as "A <B> C".
const escapeText = text => (Platform.OS === 'android' ? escapeHtml(text) : text);

export const buildNotification = ({id, fireAt, title, body}) => ({
  id,
  title: escapeText(title),
  body: escapeText(body),
  data: {fireAt: String(fireAt), title, body},
  android: {
    channelId: ANDROID_CHANNEL.id,
    smallIcon: 'ic_notification',
    // Only the id 'default' launches the app, so Snooze runs in the background.
    pressAction: {id: 'default'},
    actions: [{title: SNOOZE_ACTION.title, pressAction: {id: SNOOZE_ACTION.id}}],
  },
  ios: {categoryId: IOS_CATEGORY.id, sound: 'default'},
});

/** The inverse of `buildNotification`. */
export const parseNotification = ({id, data}) => ({
  id,
  fireAt: Number(data.fireAt),
  title: data.title,
  body: data.body,
});
