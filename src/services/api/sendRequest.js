import {createServiceError} from '../createServiceError';

const IDLE_TIMEOUT_MS = 15_000;

/**
 * Resolves to the response, whatever its status, and rejects with 'offline' when there is none.
 * `onProgress` receives the uploaded fraction of the request body.
 *
 * axios's own `timeout` limits the whole request on Android, which would end a large transfer on a
 * slow link. This timeout restarts whenever bytes move in either direction.
 */
export const sendRequest = async (http, {onProgress, ...request}) => {
  const controller = new AbortController();
  let timerId;
  const restartTimer = () => {
    clearTimeout(timerId);
    timerId = setTimeout(() => controller.abort(), IDLE_TIMEOUT_MS);
  };

  restartTimer();
  try {
    return await http.request({
      ...request,
      signal: controller.signal,
      onDownloadProgress: restartTimer,
      onUploadProgress: ({progress = 0}) => {
        restartTimer();
        onProgress?.(progress);
      },
    });
  } catch (error) {
    const reason = controller.signal.aborted ? `idle for ${IDLE_TIMEOUT_MS} ms` : error.message;
    throw createServiceError('offline', `${request.method} ${request.url} failed: ${reason}`);
  } finally {
    clearTimeout(timerId);
  }
};
