// A captive portal answers every request with its own page and any status. Such a response counts
// as 'offline': it must not pass for a stored backup, a revoked token or a deleted logo.
import {createServiceError} from '../createServiceError';

const NETWORK_AUTHENTICATION_REQUIRED = 511;
const IMAGE_TYPES = ['image/png', 'image/jpeg'];

// A reverse proxy in front of the server can send these without the contract's error body.
const PROXY_CODE_BY_STATUS = {413: 'payload_too_large', 429: 'rate_limited'};
// The error body of an image request arrives as bytes, so its code is not parsed.
const SERVER_CODE_BY_STATUS = {401: 'unauthorized', 404: 'not_found'};

const getMediaType = response => response.headers['content-type']?.split(';')[0];

const isJson = response => getMediaType(response) === 'application/json';

const getErrorCode = response => {
  const {status, data} = response;
  if (status >= 500 && status !== NETWORK_AUTHENTICATION_REQUIRED) {
    return 'server_error';
  }
  const serverCode = isJson(response) ? (data?.error?.code ?? SERVER_CODE_BY_STATUS[status]) : null;
  return serverCode ?? PROXY_CODE_BY_STATUS[status] ?? 'offline';
};

const createResponseError = response =>
  createServiceError(
    getErrorCode(response),
    `Unexpected response from ${response.config.url}: ${response.status} ${getMediaType(response)}`,
    {retryAfterSeconds: Number(response.headers['retry-after']) || null},
  );

export const readEmptyBody = response => {
  if (response.status !== 204) {
    throw createResponseError(response);
  }
};

export const readJsonBody = response => {
  // axios leaves a body that it cannot parse as a string.
  if (response.status >= 300 || !isJson(response) || typeof response.data === 'string') {
    throw createResponseError(response);
  }
  return response.data;
};

export const readImageBody = response => {
  const type = getMediaType(response);
  if (response.status !== 200 || !IMAGE_TYPES.includes(type)) {
    throw createResponseError(response);
  }
  return {type, bytes: new Uint8Array(response.data)};
};
