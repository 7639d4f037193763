import {createServiceError} from '~services/createServiceError';
import {SAMPLE_IMAGE_URI} from './sampleImage';

export const createFakeViewCapture = () => {
  const viewCapture = {
    outcome: 'completed',

    captureImage: async viewRef => {
      if (!viewRef?.current) {
        throw createServiceError('failed', 'viewRef.current is not a mounted view.');
      }
      if (viewCapture.outcome === 'failed') {
        throw createServiceError('failed', "viewCapture.outcome is set to 'failed'.");
      }
      return SAMPLE_IMAGE_URI;
    },
  };
  return viewCapture;
};
