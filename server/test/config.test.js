import assert from 'node:assert/strict';
import {test} from 'node:test';
import {parseConfig} from '../src/config.js';
import {buildVariables} from './support/builders.js';

test('applies the defaults of the optional variables', () => {
  const {port, host, trustProxyHops, authRequestsPerIpPerHour} = parseConfig(buildVariables());

  assert.deepEqual(
    {port, host, trustProxyHops, authRequestsPerIpPerHour},
    {port: 3000, host: '127.0.0.1', trustProxyHops: 0, authRequestsPerIpPerHour: 100},
  );
});

test('names every missing variable', () => {
  assert.throws(() => parseConfig({}), {
    message:
      'Invalid configuration: DATABASE_URL is required; SMTP_URL is required; ' +
      'MAIL_FROM is required; AUTH_CODE_SECRET is required',
  });
});

for (const [name, value] of [
  ['DATABASE_URL', 'mysql://db.invalid/bullfloat'],
  ['SMTP_URL', 'mail.invalid'],
  ['MAIL_FROM', 'Bullfloat'],
  ['AUTH_CODE_SECRET', 'x'.repeat(31)],
  ['PORT', '65536'],
  ['PORT', ''],
  ['HOST', ''],
  ['TRUST_PROXY_HOPS', 'true'],
  ['AUTH_REQUESTS_PER_IP_PER_HOUR', '0'],
]) {
  test(`rejects ${name}="${value}"`, () => {
    assert.throws(() => parseConfig(buildVariables({[name]: value})), {
      message: new RegExp(`^Invalid configuration: ${name} must [^;]+$`),
    });
  });
}
