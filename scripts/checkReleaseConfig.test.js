import {spawnSync} from 'node:child_process';
import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';

const SCRIPT_PATH = require.resolve('./checkReleaseConfig');
const PAGE_LINES =
  'TERMS_URL=https://crew.test/terms\nPRIVACY_URL="https://crew.test/privacy"\nUPDATE_URL=https://crew.test/app\n';

let directory;

beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'release-config-'));
});

afterEach(() => {
  rmSync(directory, {recursive: true});
});

const writeEnvFile = text => {
  const envPath = path.join(directory, '.env');
  writeFileSync(envPath, text);
  return envPath;
};

const runScript = envPath =>
  spawnSync(process.execPath, [SCRIPT_PATH], {env: {ENVFILE: envPath}, encoding: 'utf8'});

test('accepts https URLs', () => {
  const envPath = writeEnvFile(`API_URL=https://api.crew.test\n${PAGE_LINES}`);

  expect(runScript(envPath)).toMatchObject({status: 0, stderr: ''});
});

test.each(['', 'api.crew.test', 'http://api.crew.test'])('rejects API_URL=%s', apiUrl => {
  const envPath = writeEnvFile(`API_URL=${apiUrl}\n${PAGE_LINES}`);

  expect(runScript(envPath)).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('Set API_URL in'),
  });
});

test.each(['.env.example', '.env.missing'])('rejects every value of %s', envPath => {
  expect(runScript(envPath)).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('Set API_URL, TERMS_URL, PRIVACY_URL, UPDATE_URL in'),
  });
});
