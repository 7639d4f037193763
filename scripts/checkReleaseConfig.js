// Xcode and Gradle run this before a release build, because react-native-config builds an app
// with empty values when its file is missing.
const {existsSync, readFileSync} = require('node:fs');
const path = require('node:path');
const {parseEnv} = require('node:util');

const URL_NAMES = ['API_URL', 'TERMS_URL', 'PRIVACY_URL', 'UPDATE_URL'];
const EXAMPLE_HOST_PATTERN = /(^|\.)example\.com$/;

const isReleaseUrl = value => {
  const url = URL.parse(value ?? '');
  return url?.protocol === 'https:' && !EXAMPLE_HOST_PATTERN.test(url.hostname);
};

const envPath = path.resolve(__dirname, '..', process.env.ENVFILE || '.env');
const values = existsSync(envPath) ? parseEnv(readFileSync(envPath, 'utf8')) : {};
const invalidNames = URL_NAMES.filter(name => !isReleaseUrl(values[name]));

if (invalidNames.length > 0) {
  // Xcode lists the lines that start with "error:".
  console.error(`error: Set ${invalidNames.join(', ')} in ${envPath} to your own https:// URL.`);
  process.exitCode = 1;
}
