import {createServiceError} from '~services/createServiceError';
import {SAMPLE_IMAGE_URI} from './sampleImage';

const ERROR_CODES = ['denied', 'unsupported', 'too_large', 'failed'];

export const createFakeImagePicker = () => {
  const imagePicker = {
    /** The data: URI that the user picks, null for a cancel, or one of ERROR_CODES. */
    result: SAMPLE_IMAGE_URI,

    pickLogo: async () => {
      const {result} = imagePicker;
      if (ERROR_CODES.includes(result)) {
        throw createServiceError(result, `imagePicker.result is set to '${result}'.`);
      }
      return result;
    },
  };
  return imagePicker;
};
