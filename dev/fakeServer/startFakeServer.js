import {once} from 'node:events';
import {readFileSync} from 'node:fs';
import path from 'node:path';
import express from 'express';
import {middleware as createValidator} from 'express-openapi-validator';
import {load as parseYaml} from 'js-yaml';
import {createAuthRouter} from './authRoutes';
import {createBackupRouter} from './backupRoutes';
import {createFaults} from './createFaults';
import {handleError} from './errors';

const CONTRACT_PATH = path.join(__dirname, '../../server/openapi.yaml');
const MAX_BACKUP_BYTES = 50 * 1024 * 1024;
const MAX_LOGO_BYTES = 2 * 1024 * 1024;

const authenticateRequest = req => {
  req.token = req.headers.authorization.replace('Bearer ', '');
  req.account = req.app.locals.state.tokens.get(req.token);
  return req.account !== undefined;
};

const recordRequest = (req, _res, next) => {
  req.app.locals.state.operationIds.push(req.openapi.schema.operationId);
  next();
};

// All servers share one validator, because compiling the contract takes longer than most tests.
const validator = createValidator({
  // Given a path, the validator reads it through import(), which Jest does not support.
  apiSpec: parseYaml(readFileSync(CONTRACT_PATH, 'utf8')),
  validateResponses: true,
  validateSecurity: {handlers: {bearerAuth: authenticateRequest}},
  fileUploader: {limits: {fileSize: MAX_LOGO_BYTES}},
});

const createApp = (state, applyFault) => {
  const app = express();
  app.locals.state = state;
  app.use(express.json({limit: MAX_BACKUP_BYTES}), validator, recordRequest, applyFault);
  app.use(createAuthRouter(state), createBackupRouter(), handleError);
  return app;
};

/** Starts an in-memory backup server on a free port. Tests can read and change its state. */
export const startFakeServer = async () => {
  const state = {
    // email → the live sign-in code
    codes: new Map(),
    // email → {email, backups, logos}, with the newest backup first
    accounts: new Map(),
    // token → account
    tokens: new Map(),
    // One entry for each valid request, in order of arrival.
    operationIds: [],
  };
  const {applyFault, controls} = createFaults();
  const server = createApp(state, applyFault).listen(0, '127.0.0.1');
  await once(server, 'listening');

  const close = async () => {
    server.close().closeAllConnections();
    await once(server, 'close');
  };

  return {url: `http://127.0.0.1:${server.address().port}`, ...state, ...controls, close};
};
