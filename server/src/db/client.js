import {drizzle} from 'drizzle-orm/node-postgres';
import pg from 'pg';
import {SECOND_MS} from '../durations.js';
import {createDatabaseError} from '../errors.js';

// The connection timeout includes the wait for a free pool slot behind other large uploads.
const DATABASE_TIMEOUT_MS = 30 * SECOND_MS;

export const createDatabase = (databaseUrl, logger) => {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: DATABASE_TIMEOUT_MS,
    query_timeout: DATABASE_TIMEOUT_MS,
  });

  // An unhandled error event ends the process. The pool emits one only for idle clients;
  // a client that is inside a transaction emits its own.
  pool.on('error', error => logger.debug({err: error}, 'Idle client removed from the pool'));
  pool.on('connect', client => {
    client.on('error', error => logger.warn({err: error}, 'PostgreSQL connection lost'));
  });

  return drizzle(pool);
};

/** Replaces `db.transaction`, which never releases its pooled client when BEGIN fails. */
export const runTransaction = async (db, callback) => {
  const client = await db.$client.connect().catch(error => {
    throw createDatabaseError(error);
  });
  try {
    const result = await drizzle(client).transaction(callback);
    client.release();
    return result;
  } catch (error) {
    // Passing the error destroys the client, whose connection may be broken.
    client.release(error);
    throw error;
  }
};
