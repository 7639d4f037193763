const {execFileSync, spawn} = require('node:child_process');
const {existsSync} = require('node:fs');
const path = require('node:path');
const {createDatabaseIfMissing} = require('./database');

const SERVER_DIRECTORY = path.join(__dirname, '../../server');

/** Creates and migrates the database, then spawns the backup server and resolves to its process. */
const startServer = async ({databaseUrl, smtpUrl, port, nodeArguments = [], stdout}) => {
  if (!existsSync(path.join(SERVER_DIRECTORY, 'node_modules'))) {
    throw new Error('server/node_modules is missing: run "npm ci --prefix server"');
  }
  await createDatabaseIfMissing(databaseUrl).catch(error => {
    throw new Error(
      `Cannot create or open the database of DATABASE_URL (${error.message || error.code})`,
    );
  });

  const options = {
    cwd: SERVER_DIRECTORY,
    stdio: ['ignore', stdout, 'inherit'],
    env: {
      ...process.env,
      AUTH_CODE_SECRET: 'a secret for local development only',
      DATABASE_URL: databaseUrl,
      MAIL_FROM: 'Bullfloat <no-reply@bullfloat.invalid>',
      PORT: String(port),
      SMTP_URL: smtpUrl,
    },
  };
  execFileSync(process.execPath, ['src/db/migrate.js'], options);
  return spawn(process.execPath, [...nodeArguments, 'src/index.js'], options);
};

module.exports = {startServer};
