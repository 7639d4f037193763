import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {waitUntil} from './time.js';

const PACKAGE_DIRECTORY = new URL('../..', import.meta.url);

/** Runs `scriptPath`, relative to the package, with `variables` as its whole environment. */
export const spawnScript = (scriptPath, variables) => {
  const child = spawn(process.execPath, [scriptPath], {cwd: PACKAGE_DIRECTORY, env: variables});
  const chunks = [];
  child.stdout.on('data', chunk => chunks.push(chunk));
  child.stderr.on('data', chunk => chunks.push(chunk));
  const exitCode = once(child, 'close').then(([code]) => code);
  const getOutput = () => Buffer.concat(chunks).toString();

  return {
    exitCode,
    getOutput,
    waitForUrl: async () => {
      const [, port] = await waitUntil(() => getOutput().match(/"port":(\d+)/));
      return `http://127.0.0.1:${port}`;
    },
    terminate: () => {
      child.kill('SIGTERM');
      return exitCode;
    },
  };
};
