import {randomBytes} from 'node:crypto';
import pg from 'pg';

const SERVER_URL =
  process.env.DATABASE_URL ?? 'postgres://postgres:postgres@127.0.0.1:5432/bullfloat';

const getDatabaseUrl = databaseName => {
  const url = new URL(SERVER_URL);
  url.pathname = `/${databaseName}`;
  return url.href;
};

const queryDatabase = async (databaseName, text, values) => {
  const client = new pg.Client(getDatabaseUrl(databaseName));
  await client.connect();
  try {
    return (await client.query(text, values)).rows;
  } finally {
    await client.end();
  }
};

/** Creates an empty database with a random name on the PostgreSQL server of DATABASE_URL. */
export const createScratchDatabase = async () => {
  const name = `bullfloat_test_${randomBytes(8).toString('hex')}`;
  await queryDatabase('postgres', `create database ${name}`);
  return {
    url: getDatabaseUrl(name),
    query: (text, values) => queryDatabase(name, text, values),
    drop: () => queryDatabase('postgres', `drop database ${name} with (force)`),
  };
};

/** Returns every row of every table as text. */
export const dumpDatabase = async database => {
  const [{dump}] = await database.query(
    "select schema_to_xml('public', false, false, '')::text as dump",
  );
  return dump;
};

/** Holds the locks that `statement` takes until the returned function is called. */
export const holdLock = async (t, database, statement) => {
  const client = new pg.Client(database.url);
  await client.connect();
  t.after(() => client.end());
  await client.query('begin');
  await client.query(statement);
  return () => client.query('commit');
};

export const findBlockedBackend = async database => {
  const [backend] = await database.query(
    "select pid from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'",
  );
  return backend;
};
