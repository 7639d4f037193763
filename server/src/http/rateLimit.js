import {getTableName} from 'drizzle-orm';
import {RateLimiterPostgres, RateLimiterRes} from 'rate-limiter-flexible';
import {rateLimits} from '../db/schema.js';
import {HOUR_MS, SECOND_MS} from '../durations.js';
import {createDatabaseError, createRetryError} from '../errors.js';

/** Returns middleware that counts requests in the rate_limits row `${name}:${getKey(req)}`. */
export const createHourlyLimit = (db, {name, maxRequestCount, getKey}) => {
  const limiter = new RateLimiterPostgres({
    storeClient: db.$client,
    storeType: 'pool',
    tableName: getTableName(rateLimits),
    tableCreated: true,
    keyPrefix: name,
    points: maxRequestCount,
    duration: HOUR_MS / SECOND_MS,
  });
  const message = `Limit of ${maxRequestCount} ${name} requests per hour reached`;

  return async (req, _res, next) => {
    await limiter.consume(getKey(req)).catch(rejection => {
      throw rejection instanceof RateLimiterRes
        ? createRetryError('rate_limited', message, rejection.msBeforeNext)
        : createDatabaseError(rejection);
    });
    next();
  };
};
