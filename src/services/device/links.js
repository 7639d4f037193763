import {Linking, Platform} from 'react-native';
import {extractPhoneNumber} from './extractPhoneNumber';
import {withServiceError} from './withServiceError';

const openUrl = async url => {
  await Linking.openURL(url);
};

const openDialer = async phone => {
  const url = `tel:${extractPhoneNumber(phone)}`;
  try {
    await openUrl(url);
  } catch (error) {
    // iOS can also reject when the user cancels its call prompt, which is not a failure.
    if (!(await Linking.canOpenURL(url))) {
      throw error;
    }
  }
};

const openSms = phone => openUrl(`sms:${extractPhoneNumber(phone)}`);

const openMail = email => openUrl(`mailto:${encodeURIComponent(email).replace('%40', '@')}`);

const openMap = address => {
  const baseUrl = Platform.OS === 'ios' ? 'https://maps.apple.com/' : 'geo:0,0';
  return openUrl(`${baseUrl}?q=${encodeURIComponent(address)}`);
};

export const links = {
  openUrl: withServiceError(openUrl),
  openDialer: withServiceError(openDialer),
  openSms: withServiceError(openSms),
  openMail: withServiceError(openMail),
  openMap: withServiceError(openMap),
};
