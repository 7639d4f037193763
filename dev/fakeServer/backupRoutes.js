import {createHash, randomUUID} from 'node:crypto';
import {Router} from 'express';
import {sendError} from './errors';

const MAX_BACKUP_COUNT = 30;
const IMAGE_TYPE_BY_SIGNATURE = {'89504e': 'image/png', ffd8ff: 'image/jpeg'};

export const createBackupRouter = () => {
  const router = Router();

  router.post('/backups', ({account, body: {appVersion, ...payload}}, res) => {
    const created = {id: randomUUID(), createdAt: new Date().toISOString()};
    const backup = {...created, appVersion, bidCount: payload.bids.length, payload};
    account.backups = [backup, ...account.backups].slice(0, MAX_BACKUP_COUNT);
    res.status(201).json(created);
  });

  router.get('/backups', ({account}, res) => {
    res.json(account.backups.map(({payload, ...summary}) => summary));
  });

  router.get('/backups/:id', ({account, params}, res) => {
    const backup = account.backups.find(({id}) => id === params.id);
    return backup ? res.json(backup.payload) : sendError(res, 'not_found');
  });

  router.put('/media/logo', ({account, files: [{buffer}]}, res) => {
    const type = IMAGE_TYPE_BY_SIGNATURE[buffer.toString('hex', 0, 3)];
    if (!type) {
      return sendError(res, 'unsupported_media_type');
    }
    const hash = createHash('sha256').update(buffer).digest('hex');
    account.logos.set(hash, {type, buffer});
    return res.json({logoRemoteUrl: `/media/logo/${hash}`});
  });

  router.get('/media/logo/:hash', ({account, params}, res) => {
    const logo = account.logos.get(params.hash);
    return logo ? res.type(logo.type).send(logo.buffer) : sendError(res, 'not_found');
  });

  return router;
};
