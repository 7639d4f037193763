import compression from 'compression';
import express from 'express';
import helmet from 'helmet';
import {createAccountRouter} from './account/routes.js';
import {createAuthRouter} from './auth/routes.js';
import {createBackupsRouter} from './backups/routes.js';
import {createHealthRouter} from './health/routes.js';
import {handleError} from './http/errorHandler.js';
import {createValidationRouter} from './http/validation.js';
import {createRequestLogger} from './logger.js';
import {createMediaRouter} from './media/routes.js';

// A phone's HTTP cache would otherwise keep tokens and backups on disk after sign-out.
const disableCaching = (_req, res, next) => {
  res.set('Cache-Control', 'no-store');
  next();
};

/** `validatorOptions` go to express-openapi-validator: tests turn on response validation. */
export const createApp = ({db, mailer, config, logger, validatorOptions}) => {
  const app = express();
  app.set('trust proxy', config.trustProxyHops);
  app.set('etag', false);

  app.use(createRequestLogger(logger), helmet(), disableCaching, compression());
  app.use(createValidationRouter({db, validatorOptions}));
  app.use(createBackupsRouter({db}));
  app.use(createMediaRouter({db}));
  app.use(createAuthRouter({db, mailer, config}));
  app.use(createAccountRouter({db, config}));
  app.use(createHealthRouter({db}));
  app.use(handleError);

  return app;
};
