import {Router} from 'express';
import {ApiError} from '../errors.js';
import {parseLogoHash} from '../media/logoUrl.js';
import {findPayloadJson, insertBackup, listBackups} from './queries.js';

const buildBackupRow = ({appVersion, ...payload}) => ({
  appVersion,
  bidCount: payload.bids.length,
  logoHash: parseLogoHash(payload.profile.logoRemoteUrl),
  payloadJson: JSON.stringify(payload),
});

export const createBackupsRouter = ({db}) => {
  const router = Router();

  router.post('/backups', async (req, res) => {
    const row = buildBackupRow(req.body);
    // Frees the parsed objects while the request waits for PostgreSQL.
    req.body = undefined;
    res.status(201).json(await insertBackup(db, req.auth.userId, row));
  });

  router.get('/backups', async (req, res) => {
    res.json(await listBackups(db, req.auth.userId));
  });

  router.get('/backups/:id', async (req, res) => {
    const payloadJson = await findPayloadJson(db, req.auth.userId, req.params.id);
    if (!payloadJson) {
      throw new ApiError('not_found', `No backup with id ${req.params.id}`);
    }
    res.type('json').send(payloadJson);
  });

  return router;
};
