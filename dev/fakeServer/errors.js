const STATUS_BY_CODE = {
  invalid_request: 400,
  invalid_email: 400,
  unauthorized: 401,
  invalid_code: 401,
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

export const sendError = (res, code, {message = code, retryAfterSeconds = 900} = {}) => {
  const status = STATUS_BY_CODE[code];
  if (status === 429) {
    res.set('Retry-After', retryAfterSeconds);
  }
  res.status(status).json({error: {code, message}});
};

/** Converts an error of the body parser or the validator to the first code with its status. */
export const handleError = (error, _req, res, next) => {
  if (res.headersSent) {
    return next(error);
  }
  const code = Object.keys(STATUS_BY_CODE).find(key => STATUS_BY_CODE[key] === error.status);
  return sendError(res, code ?? 'internal_error', {message: error.message});
};
