import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import {createStoredFlag} from './createStoredFlag';
import {withServiceError} from './withServiceError';

const KEYCHAIN_ITEM = {service: 'com.bullfloat.app.backup'};

export const createCredentials = ({storage}) => {
  const signedInFlag = createStoredFlag(storage, 'hasSignedInSinceInstall');

  const clearToken = async () => {
    await resetGenericPassword(KEYCHAIN_ITEM);
  };

  const getToken = async () => {
    // The iOS keychain survives an uninstall, so it may hold an earlier installation's token.
    if (!(await signedInFlag.isSet())) {
      await clearToken();
      return null;
    }
    const item = await getGenericPassword(KEYCHAIN_ITEM);
    return item ? item.password : null;
  };

  const setToken = async token => {
    await setGenericPassword('token', token, {
      ...KEYCHAIN_ITEM,
      // Readable when Snooze launches the app on a locked phone, and never moved to another phone.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
    await signedInFlag.set();
  };

  return {
    getToken: withServiceError(getToken),
    setToken: withServiceError(setToken),
    clearToken: withServiceError(clearToken),
  };
};
