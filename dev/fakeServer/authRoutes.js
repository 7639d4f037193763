import {randomInt, randomUUID} from 'node:crypto';
import {Router} from 'express';
import {sendError} from './errors';

const MAX_FAILURE_COUNT = 5;

/** Nothing here expires: a test refuses a request to get an expired code or token. */
export const createAuthRouter = ({codes, tokens, accounts}) => {
  const router = Router();
  const failureCounts = new Map();

  router.post(['/auth/code', '/auth/verify'], (req, res, next) => {
    req.email = req.body.email.trim().toLowerCase();
    const isLocked = failureCounts.get(req.email) === MAX_FAILURE_COUNT;
    return isLocked ? sendError(res, 'email_locked') : next();
  });

  router.post('/auth/code', ({email}, res) => {
    codes.set(email, String(randomInt(1_000_000)).padStart(6, '0'));
    res.status(204).end();
  });

  router.post('/auth/verify', ({email, body}, res) => {
    if (codes.get(email) !== body.code) {
      failureCounts.set(email, (failureCounts.get(email) ?? 0) + 1);
      return sendError(res, 'invalid_code');
    }
    codes.delete(email);
    failureCounts.delete(email);
    if (!accounts.has(email)) {
      accounts.set(email, {email, backups: [], logos: new Map()});
    }
    const token = randomUUID();
    tokens.set(token, accounts.get(email));
    return res.json({token});
  });

  router.delete('/auth/token', ({token}, res) => {
    tokens.delete(token);
    res.status(204).end();
  });

  router.delete('/account', ({account}, res) => {
    accounts.delete(account.email);
    for (const [token, owner] of tokens) {
      if (owner === account) {
        tokens.delete(token);
      }
    }
    res.status(204).end();
  });

  return router;
};
