import {fileURLToPath} from 'node:url';
import {Router} from 'express';
import OpenApiValidator from 'express-openapi-validator';
import {createAuthenticator} from '../auth/tokens.js';
import {ApiError} from '../errors.js';
import {createJsonParser} from './jsonParser.js';
import {createHourlyLimit} from './rateLimit.js';

const CONTRACT_PATH = fileURLToPath(new URL('../../openapi.yaml', import.meta.url));
const MAX_BACKUP_BYTES = 50 * 1024 * 1024;
const MAX_LOGO_BYTES = 2 * 1024 * 1024;
const MAX_JSON_BYTES = 10 * 1024;
const MAX_UPLOADS_PER_HOUR = 60;

// The validator needs a parsed body before it calls its security handler, so uploads are
// authenticated and counted here first.
const createUploadGuard = (db, authenticateRequest, name) => [
  async (req, _res, next) => {
    req.auth = await authenticateRequest(req);
    next();
  },
  createHourlyLimit(db, {
    name,
    maxRequestCount: MAX_UPLOADS_PER_HOUR,
    getKey: req => req.auth.userId,
  }),
];

const createSecurityHandler = authenticateRequest => async req => {
  try {
    req.auth ??= await authenticateRequest(req);
    return true;
  } catch (error) {
    req.authError = error;
    return false;
  }
};

const correctValidatorError = (error, req, _res, next) => {
  // The validator reports a failed token query as 401, which would sign the user out.
  if (req.authError) {
    return next(req.authError);
  }
  // It reports a truncated or malformed multipart body as 500.
  if (error instanceof OpenApiValidator.error.InternalServerError && req.is('multipart')) {
    return next(new ApiError('invalid_request', `Malformed multipart body: ${error.message}`));
  }
  return next(error);
};

/** Authenticates, parses and validates each request, and sets `req.auth` on protected routes. */
export const createValidationRouter = ({db, validatorOptions}) => {
  const authenticateRequest = createAuthenticator(db);
  const router = Router();
  router.put('/media/logo', createUploadGuard(db, authenticateRequest, 'logo'));
  router.post('/backups', createUploadGuard(db, authenticateRequest, 'backup'));
  router.post('/backups', createJsonParser(MAX_BACKUP_BYTES));
  router.post(['/auth/code', '/auth/verify'], createJsonParser(MAX_JSON_BYTES));
  router.use(
    OpenApiValidator.middleware({
      ...validatorOptions,
      apiSpec: CONTRACT_PATH,
      validateSecurity: {handlers: {bearerAuth: createSecurityHandler(authenticateRequest)}},
      fileUploader: {limits: {fileSize: MAX_LOGO_BYTES, files: 1, fields: 0}},
    }),
    correctValidatorError,
  );
  return router;
};
