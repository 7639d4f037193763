import {launchImageLibrary} from 'react-native-image-picker';
import {createServiceError} from '~services/createServiceError';

// As base64 this is 1.6 MB, which fits Android's 2 MB storage row and the server's 2 MB upload.
const MAX_LOGO_BYTES = 1200000;

const PICKER_OPTIONS = {
  mediaType: 'photo',
  // The picked file is temporary, so the logo is kept as a data: URI.
  includeBase64: true,
  maxWidth: 512,
  maxHeight: 512,
  quality: 0.9,
  // Converts HEIC to JPEG.
  assetRepresentationMode: 'compatible',
};

// The first bytes of each format, in base64. The picker's own `type` can name the format that the
// image had before it was resized.
const IMAGE_FORMATS = [
  {signature: 'iVBORw0KGg', type: 'image/png'},
  {signature: '/9j/', type: 'image/jpeg'},
];

const buildDataUri = base64 => {
  const format = IMAGE_FORMATS.find(({signature}) => base64.startsWith(signature));
  if (!format) {
    throw createServiceError('unsupported', 'The image is neither a PNG nor a JPEG.');
  }
  const byteCount = (base64.length * 3) / 4;
  if (byteCount >= MAX_LOGO_BYTES) {
    throw createServiceError(
      'too_large',
      `The image has ${byteCount} bytes; it must have fewer than ${MAX_LOGO_BYTES}.`,
    );
  }
  return `data:${format.type};base64,${base64}`;
};

const pickLogo = async () => {
  const {didCancel, errorCode, errorMessage, assets} = await launchImageLibrary(PICKER_OPTIONS);
  if (didCancel) {
    return null;
  }
  if (errorCode === 'permission') {
    throw createServiceError('denied', 'Access to the photo library is denied.');
  }
  // iOS reports no error for a photo that it cannot download from iCloud, only an empty asset.
  const base64 = assets?.[0]?.base64;
  if (!base64) {
    throw createServiceError('failed', errorMessage ?? 'The picker returned no image data.');
  }
  return buildDataUri(base64);
};

export const imagePicker = {pickLogo};
