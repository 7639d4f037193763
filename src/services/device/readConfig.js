import Config from 'react-native-config';

/** Returns the values that the native build read from `.env`. */
export const readConfig = () => ({
  apiUrl: Config.API_URL,
  termsUrl: Config.TERMS_URL,
  privacyUrl: Config.PRIVACY_URL,
  updateUrl: Config.UPDATE_URL,
});
