import notifee, {AuthorizationStatus} from '@notifee/react-native';
import {Linking, Platform} from 'react-native';
import {withServiceError} from '../withServiceError';

const REQUESTED_KEY = 'hasRequestedPermission';
import {ANDROID_CHANNEL} from './notificationContent';

// Notifee's own method does nothing on iOS.
const openSettings = () =>
  Platform.OS === 'android' ? notifee.openNotificationSettings() : Linking.openSettings();

export const createPermissionMethods = ({storage}) => {
  const wasRequested = async () => Boolean((await storage.getMany([REQUESTED_KEY]))[REQUESTED_KEY]);

  const getPermission = async () => {
    const {authorizationStatus} = await notifee.getNotificationSettings();
    if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) {
      return 'undetermined';
    }
    if (authorizationStatus === AuthorizationStatus.DENIED) {
      // Android also reports DENIED before the user has been asked.
      const hasRequested = Platform.OS === 'ios' || (await wasRequested());
      return hasRequested ? 'denied' : 'undetermined';
    }
    return (await notifee.isChannelBlocked(ANDROID_CHANNEL.id)) ? 'denied' : 'granted';
  };

  const requestPermission = async () => {
    await notifee.requestPermission();
    await storage.setMany({[REQUESTED_KEY]: 'true'});
    return getPermission();
  };

  return {
    getPermission: withServiceError(getPermission),
    requestPermission: withServiceError(requestPermission),
    openSettings: withServiceError(openSettings),
  };
};
