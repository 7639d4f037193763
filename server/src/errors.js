import {SECOND_MS} from './durations.js';

const STATUS_BY_CODE = {
  invalid_request: 400,
  invalid_email: 400,
  invalid_code: 401,
  unauthorized: 401,
  not_found: 404,
  method_not_allowed: 405,
  payload_too_large: 413,
  unsupported_media_type: 415,
  rate_limited: 429,
  email_locked: 429,
  internal_error: 500,
  mail_unavailable: 503,
  database_unavailable: 503,
};

/** An error whose `code` (an ErrorCode of openapi.yaml) and `message` are sent to the client. */
export class ApiError extends Error {
  constructor(code, message, {cause, headers = {}} = {}) {
    super(message, {cause});
    this.code = code;
    this.status = STATUS_BY_CODE[code];
    this.headers = headers;
  }
}

export const createRetryError = (code, message, retryAfterMs) => {
  const retryAfterSeconds = Math.max(1, Math.ceil(retryAfterMs / SECOND_MS));
  return new ApiError(code, `${message}: retry after ${retryAfterSeconds} s`, {
    headers: {'Retry-After': retryAfterSeconds},
  });
};

export const createDatabaseError = cause =>
  new ApiError('database_unavailable', 'PostgreSQL request failed', {cause});
