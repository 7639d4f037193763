import {Router} from 'express';
import {ApiError} from '../errors.js';
import {parseLogoHash} from '../media/logoUrl.js';
import {listBackups, prepareInsertQuery, preparePayloadQuery} from './queries.js';

const buildBackupRow = ({appVersion, ...payload}) => ({
  createdAt: new Date(),
  appVersion,
  bidCount: payload.bids.length,
  logoHash: parseLogoHash(payload.profile.logoRemoteUrl),
  payloadJson: JSON.stringify(payload),
});

export const createBackupsRouter = ({db}) => {
  const router = Router();
  const insertQuery = prepareInsertQuery(db);
  const payloadQuery = preparePayloadQuery(db);

  router.post('/backups', async (req, res) => {
    const row = buildBackupRow(req.body);
    // Frees the parsed objects while the request waits for PostgreSQL.
    req.body = undefined;
    const [backup] = await insertQuery.execute({...row, userId: req.auth.userId});
    res.status(201).json(backup);
  });

  router.get('/backups', async (req, res) => {
    res.json(await listBackups(db, req.auth.userId));
  });

  router.get('/backups/:id', async (req, res) => {
    const [backup] = await payloadQuery.execute({id: req.params.id, userId: req.auth.userId});
    if (!backup) {
      throw new ApiError('not_found', `No backup with id ${req.params.id}`);
    }
    res.type('json').send(backup.payloadJson);
  });

  return router;
};
