import {useRef, useState} from 'react';
import useServices from '~hooks/useServices';

const createDeferred = () => {
  const deferred = {};
  deferred.promise = new Promise(resolve => {
    deferred.resolve = resolve;
  });
  return deferred;
};

/** `captureImage` resolves to an image of the view at `viewRef`, once its logo, if any, is drawn. */
const useQuoteImage = quote => {
  const {viewCapture} = useServices();
  const viewRef = useRef(null);
  const [logoLoad] = useState(createDeferred);

  const captureImage = async () => {
    if (quote.company.logoUri) {
      await logoLoad.promise;
    }
    return viewCapture.captureImage(viewRef);
  };

  return {viewRef, onLogoLoadEnd: logoLoad.resolve, captureImage};
};

export default useQuoteImage;
