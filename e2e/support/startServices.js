const {randomUUID} = require('node:crypto');
const {createInterface} = require('node:readline');
const {dropDatabase, getDatabaseUrl} = require('../../dev/processes/database');
const {startPreview} = require('../../dev/processes/startPreview');
const {startServer} = require('../../dev/processes/startServer');
const {startSmtpServer} = require('../../dev/processes/startSmtpServer');

/** The server's first log line names the port that it took. */
const readPort = server =>
  new Promise((resolve, reject) => {
    createInterface(server.stdout).once('line', line => resolve(JSON.parse(line).port));
    server.once('exit', code =>
      reject(new Error(`The server exited with code ${code} at start-up`)),
    );
  });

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
  const stopServices = async () => {
    server.kill();
    await dropDatabase(databaseUrl);
  };

  try {
    const apiUrl = `http://127.0.0.1:${await readPort(server)}`;
    process.env.PREVIEW_URL = await startPreview({port: 0, apiUrl, mails});
    // The first build takes longer than a test may wait for its page.
    await fetch(`${process.env.PREVIEW_URL}/dev/preview/index.bundle?platform=web&dev=true`);
  } catch (error) {
    await stopServices();
    throw error;
  }
  return stopServices;
};

module.exports = startServices;
