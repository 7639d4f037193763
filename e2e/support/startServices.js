const {randomUUID} = require('node:crypto');
const {once} = require('node:events');
const {createInterface} = require('node:readline');
const {dropDatabase, getDatabaseUrl} = require('../../dev/processes/database');
const {startPreview} = require('../../dev/processes/startPreview');
const {startServer} = require('../../dev/processes/startServer');
const {startSmtpServer} = require('../../dev/processes/startSmtpServer');

/** Starts the real server and the preview on free ports and a scratch database. */
const startServices = async () => {
  // A preview that is already running, such as that of `npm run dev`, saves the start-up time.
  if (process.env.PREVIEW_URL) {
    return undefined;
  }
  const mails = [];
  const smtpUrl = await startSmtpServer(mail => mails.push(mail));
  const databaseUrl = getDatabaseUrl(`bullfloat_e2e_${randomUUID().slice(0, 8)}`);
  const server = await startServer({databaseUrl, smtpUrl, port: 0, stdout: 'pipe'});
  // The server's first log line names the port that it took.
  const [firstLogLine] = await once(createInterface(server.stdout), 'line');
  const apiUrl = `http://127.0.0.1:${JSON.parse(firstLogLine).port}`;

  process.env.PREVIEW_URL = await startPreview({port: 0, apiUrl, mails});
  // The first build takes longer than a test may wait for its page.
  await fetch(`${process.env.PREVIEW_URL}/dev/preview/index.bundle?platform=web&dev=true`);

  return async () => {
    server.kill();
    await dropDatabase(databaseUrl);
  };
};

module.exports = startServices;
