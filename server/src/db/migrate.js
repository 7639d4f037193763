import {parseDatabaseUrl} from '../config.js';
import {applyMigrations} from './migrations.js';

await applyMigrations(parseDatabaseUrl(process.env));
console.log('Migrations applied');
