import {sql} from 'drizzle-orm';
import {Router} from 'express';
import pTimeout from 'p-timeout';
import {SECOND_MS} from '../durations.js';
import {createDatabaseError} from '../errors.js';

const HEALTH_TIMEOUT_MS = 5 * SECOND_MS;

export const createHealthRouter = ({db}) => {
  const router = Router();

  router.get('/health', async (_req, res) => {
    await pTimeout(db.execute(sql`select 1`), {milliseconds: HEALTH_TIMEOUT_MS}).catch(error => {
      throw createDatabaseError(error);
    });
    res.json({status: 'ok'});
  });

  return router;
};
