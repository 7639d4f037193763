const {Client, escapeIdentifier} = require('pg');

const DATABASE_URL =
  process.env.DATABASE_URL ?? 'postgres://postgres:postgres@127.0.0.1:5432/bullfloat';

const CONNECT_TIMEOUT_MS = 3000;

/** Returns the URL of another database on the server of DATABASE_URL. */
const getDatabaseUrl = databaseName =>
  Object.assign(new URL(DATABASE_URL), {pathname: databaseName}).href;

const getDatabaseName = databaseUrl => decodeURIComponent(new URL(databaseUrl).pathname.slice(1));

const queryMaintenanceDatabase = async (sql, values) => {
  const client = new Client({
    connectionString: getDatabaseUrl('postgres'),
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  });
  await client.connect();
  try {
    return await client.query(sql, values);
  } finally {
    await client.end();
  }
};

const createDatabaseIfMissing = async databaseUrl => {
  const name = getDatabaseName(databaseUrl);
  const {rowCount} = await queryMaintenanceDatabase('SELECT FROM pg_database WHERE datname = $1', [
    name,
  ]);
  if (rowCount === 0) {
    await queryMaintenanceDatabase(
      `CREATE DATABASE ${escapeIdentifier(name)} TEMPLATE template0 ENCODING 'UTF8'`,
    );
  }
};

const dropDatabase = databaseUrl =>
  queryMaintenanceDatabase(
    `DROP DATABASE ${escapeIdentifier(getDatabaseName(databaseUrl))} WITH (FORCE)`,
  );

module.exports = {DATABASE_URL, createDatabaseIfMissing, dropDatabase, getDatabaseUrl};
