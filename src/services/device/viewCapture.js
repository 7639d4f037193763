import {captureRef} from 'react-native-view-shot';
import {withServiceError} from './withServiceError';

// Without `useRenderInContext`, iOS can return a blank image of a view taller than the screen.
const CAPTURE_OPTIONS = {format: 'png', result: 'data-uri', useRenderInContext: true};

export const viewCapture = {
  /** The view needs `collapsable={false}` and an opaque background. */
  captureImage: withServiceError(viewRef => captureRef(viewRef, CAPTURE_OPTIONS)),
};
