// `npm run dev`: the backup server, a local SMTP server, Metro for phones, and the preview.
const {spawn} = require('node:child_process');
const {DATABASE_URL} = require('./processes/database');
const {startPreview} = require('./processes/startPreview');
const {startServer} = require('./processes/startServer');
const {startSmtpServer} = require('./processes/startSmtpServer');

const {PORT = '3000', PREVIEW_PORT = '8080', RCT_METRO_PORT = '8081'} = process.env;
const API_URL = `http://127.0.0.1:${PORT}`;

const stopOnExit = child => process.on('exit', () => child.kill());

/** Resolves to the line that reports on the server. The app runs without it. */
const startOptionalServer = async smtpUrl => {
  try {
    stopOnExit(
      await startServer({
        databaseUrl: DATABASE_URL,
        smtpUrl,
        port: PORT,
        nodeArguments: ['--watch'],
        stdout: 'inherit',
      }),
    );
    return API_URL;
  } catch (error) {
    return `not started. ${error.message}. Everything but Backup & Restore works.`;
  }
};

const startAll = async () => {
  const mails = [];
  const smtpUrl = await startSmtpServer(mail => {
    mails.push(mail);
    console.log(`Sign-in code for ${mail.email}: ${mail.code}`);
  });
  const serverStatus = await startOptionalServer(smtpUrl);
  const previewUrl = await startPreview({port: Number(PREVIEW_PORT), apiUrl: API_URL, mails});

  const metroArguments = [
    require.resolve('react-native/cli.js'),
    'start',
    '--no-interactive',
    '--port',
    RCT_METRO_PORT,
  ];
  stopOnExit(spawn(process.execPath, metroArguments, {stdio: ['ignore', 'ignore', 'inherit']}));

  console.log(`App preview    ${previewUrl}`);
  console.log(`Metro          http://127.0.0.1:${RCT_METRO_PORT}`);
  console.log(`Backup server  ${serverStatus}`);
};

['SIGINT', 'SIGTERM', 'SIGHUP'].forEach(signal => process.on(signal, () => process.exit()));
startAll();
