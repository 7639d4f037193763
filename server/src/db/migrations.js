import {fileURLToPath} from 'node:url';
import {drizzle} from 'drizzle-orm/node-postgres';
import {migrate} from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../drizzle', import.meta.url));

export const applyMigrations = async databaseUrl => {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  try {
    // Serializes instances that migrate at the same time. The lock ends with the connection.
    await client.query("select pg_advisory_lock(hashtext('bullfloat_migrations'))");
    await migrate(drizzle(client), {migrationsFolder: MIGRATIONS_DIRECTORY});
  } finally {
    await client.end();
  }
};
