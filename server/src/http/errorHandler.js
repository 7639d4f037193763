import {DrizzleQueryError} from 'drizzle-orm';
import {ApiError, createDatabaseError} from '../errors.js';

const FOREIGN_KEY_VIOLATION = '23503';

// For errors from Express, its body parser and the OpenAPI validator.
const CODE_BY_STATUS = {
  400: 'invalid_request',
  401: 'unauthorized',
  404: 'not_found',
  405: 'method_not_allowed',
  413: 'payload_too_large',
  415: 'unsupported_media_type',
};

const convertToApiError = error => {
  if (error instanceof ApiError) {
    return error;
  }
  // Every foreign key references users.
  if (error.cause?.code === FOREIGN_KEY_VIOLATION) {
    return new ApiError('unauthorized', 'Account was deleted during the request');
  }
  if (error instanceof DrizzleQueryError) {
    return createDatabaseError(error);
  }
  if (error.status in CODE_BY_STATUS) {
    return new ApiError(CODE_BY_STATUS[error.status], error.message, {headers: error.headers});
  }
  return new ApiError('internal_error', 'Unexpected server error', {cause: error});
};

export const handleError = (error, _req, res, _next) => {
  const apiError = convertToApiError(error);
  const {status, headers, code, message} = apiError;
  if (status >= 500) {
    // pino-http adds res.err to the request's log line.
    res.err = apiError;
  }
  res.status(status).set(headers).json({error: {code, message}});
};
