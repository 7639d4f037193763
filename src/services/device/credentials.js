import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import {withServiceError} from './withServiceError';

const KEYCHAIN_ITEM = {service: 'com.bullfloat.app.backup'};

const getToken = async () => {
  const item = await getGenericPassword(KEYCHAIN_ITEM);
  return item ? item.password : null;
};

const setToken = token =>
  setGenericPassword('token', token, {
    ...KEYCHAIN_ITEM,
    // Readable when Snooze launches the app on a locked phone, and never moved to another phone.
    accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });

export const credentials = {
  getToken: withServiceError(getToken),
  setToken: withServiceError(setToken),
  clearToken: withServiceError(() => resetGenericPassword(KEYCHAIN_ITEM)),
};
