import {Router} from 'express';
import {computeHmac} from '../hashes.js';
import {createHourlyLimit} from '../http/rateLimit.js';
import {parseEmail} from './email.js';
import {requestCode, verifyCode} from './signIn.js';
import {revokeToken} from './tokens.js';

export const createAuthRouter = ({db, mailer, config}) => {
  const router = Router();
  const limitByIp = createHourlyLimit(db, {
    name: 'auth',
    maxRequestCount: config.authRequestsPerIpPerHour,
    getKey: req => computeHmac(config.authCodeSecret, `ip:${req.ip}`),
  });

  router.post('/auth/code', limitByIp, async (req, res) => {
    await requestCode({db, mailer, config}, parseEmail(req.body.email));
    res.status(204).end();
  });

  router.post('/auth/verify', limitByIp, async (req, res) => {
    const token = await verifyCode({db, config}, parseEmail(req.body.email), req.body.code);
    res.json({token});
  });

  router.delete('/auth/token', async (req, res) => {
    await revokeToken(db, req.auth.tokenHash);
    res.status(204).end();
  });

  return router;
};
