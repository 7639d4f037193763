import {randomBytes} from 'node:crypto';
import {eq, lte, sql} from 'drizzle-orm';
import {tokens} from '../db/schema.js';
import {addMilliseconds, DAY_MS, MINUTE_MS} from '../durations.js';
import {ApiError} from '../errors.js';
import {computeSha256} from '../hashes.js';

const TOKEN_BYTE_COUNT = 32;
const TOKEN_LIFETIME_MS = 180 * DAY_MS;
// A burst of requests writes lastUsedAt once.
const LAST_USED_RESOLUTION_MS = MINUTE_MS;

export const issueToken = async (tx, userId, now) => {
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  await tx.insert(tokens).values({tokenHash: computeSha256(token), userId, lastUsedAt: now});
  return token;
};

const parseBearerToken = (authorization = '') => {
  const token = authorization.match(/^Bearer +(\S+)$/i)?.[1];
  if (!token) {
    throw new ApiError('unauthorized', 'Authorization header must hold a Bearer token');
  }
  return token;
};

/** Returns a function that resolves a request to `{userId, tokenHash}` and extends its token. */
export const createAuthenticator = db => {
  const tokenQuery = db
    .select()
    .from(tokens)
    .where(eq(tokens.tokenHash, sql.placeholder('tokenHash')))
    .prepare('find_token');

  return async req => {
    const now = new Date();
    const tokenHash = computeSha256(parseBearerToken(req.headers.authorization));
    const [row] = await tokenQuery.execute({tokenHash});
    if (!row || now - row.lastUsedAt >= TOKEN_LIFETIME_MS) {
      throw new ApiError('unauthorized', 'Bearer token is unknown, revoked or expired');
    }
    if (now - row.lastUsedAt >= LAST_USED_RESOLUTION_MS) {
      await db.update(tokens).set({lastUsedAt: now}).where(eq(tokens.tokenHash, tokenHash));
    }
    return {userId: row.userId, tokenHash};
  };
};

export const revokeToken = (db, tokenHash) =>
  db.delete(tokens).where(eq(tokens.tokenHash, tokenHash));

export const deleteExpiredTokens = (db, now) =>
  db.delete(tokens).where(lte(tokens.lastUsedAt, addMilliseconds(now, -TOKEN_LIFETIME_MS)));
