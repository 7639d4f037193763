import {once} from 'node:events';
import {createApp} from './app.js';
import {deleteExpiredRows} from './cleanup.js';
import {parseConfig} from './config.js';
import {createDatabase} from './db/client.js';
import {HOUR_MS} from './durations.js';
import {createLogger} from './logger.js';
import {createMailer} from './mailer.js';

const config = parseConfig(process.env);
const logger = createLogger();
const db = createDatabase(config.databaseUrl, logger);
const app = createApp({db, mailer: createMailer(config), config, logger});
const shutdownSignal = Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);

const server = app.listen(config.port, config.host);
await once(server, 'listening');
logger.info({host: config.host, port: server.address().port}, 'Server listening');

const runCleanup = () =>
  deleteExpiredRows(db).catch(error => logger.error({err: error}, 'Cleanup failed'));
const cleanupTimer = setInterval(runCleanup, HOUR_MS);
await runCleanup();

await shutdownSignal;
clearInterval(cleanupTimer);
server.close();
logger.info('Server draining requests');
await once(server, 'close');
await db.$client.end();
logger.info('Server stopped');
