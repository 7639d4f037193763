import {Router} from 'express';
import {deleteAccount} from './queries.js';

export const createAccountRouter = ({db, config}) => {
  const router = Router();

  router.delete('/account', async (req, res) => {
    await deleteAccount(db, req.auth.userId, config.authCodeSecret);
    res.status(204).end();
  });

  return router;
};
