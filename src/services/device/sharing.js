import {Linking, Platform} from 'react-native';
import Share from 'react-native-share';
import {extractPhoneNumber} from './extractPhoneNumber';
import {withServiceError} from './withServiceError';

const buildPdfAttachment = filePath => ({url: `file://${filePath}`, type: 'application/pdf'});

const buildImageAttachment = imageUri => ({
  url: imageUri,
  type: 'image/png',
  // Android's share sheet reads `filename` and adds the extension; the other paths read `filenames`.
  filename: 'Quote',
  filenames: ['Quote.png'],
  // The library's Android file provider serves the internal cache, and not the external one.
  useInternalStorage: true,
});

const openShareSheet = async content => {
  const {success} = await Share.open({...content, failOnCancel: false});
  // Android also reports a cancel after most completed shares.
  return {isCancelled: Platform.OS === 'ios' && !success};
};

const openComposer = async (composer, content) => {
  try {
    await Share.shareSingle({...composer, ...content});
  } catch {
    // The phone has no account or app that can send it.
    return openShareSheet(content);
  }
  // The result's `success` is always false on iOS and always true on Android.
  return {isCancelled: false};
};

const sendEmail = ({recipient, subject, message, filePath}) =>
  openComposer(
    {social: Share.Social.EMAIL, email: recipient},
    {subject, message, ...buildPdfAttachment(filePath)},
  );

const sendSms = async ({recipient, message, imageUri}) => {
  const content = {message, ...buildImageAttachment(imageUri)};
  // Without an SMS app, shareSingle rejects on iOS but reports success on Android.
  if (Platform.OS === 'android' && !(await Linking.canOpenURL('sms:'))) {
    return openShareSheet(content);
  }
  return openComposer(
    {social: Share.Social.SMS, recipient: extractPhoneNumber(recipient)},
    content,
  );
};

const shareFile = ({subject, message, filePath}) =>
  openShareSheet({subject, message, ...buildPdfAttachment(filePath)});

export const sharing = {
  sendEmail: withServiceError(sendEmail),
  sendSms: withServiceError(sendSms),
  shareFile: withServiceError(shareFile),
  shareText: withServiceError(openShareSheet),
};
