import {randomUUID} from 'node:crypto';

export const PNG_IMAGE = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mP8z8BQDwAEhQGAhKmMIQAAAABJRU5ErkJggg==',
  'base64',
);

// Start-of-image marker, JFIF header and end-of-image marker.
export const JPEG_IMAGE = Buffer.from('ffd8ffe000104a46494600010100000100010000ffd9', 'hex');

export const buildEmail = () => `${randomUUID()}@example.com`;

export const buildWrongCode = code => (code === '000000' ? '000001' : '000000');

export const buildPayload = overrides => ({
  formatVersion: 1,
  profile: {name: 'Alvarez Concrete'},
  settings: {concretePerYdCents: 18500},
  bids: [{id: 'bid-1', jobName: 'Driveway'}],
  ...overrides,
});

export const buildBackup = overrides => ({appVersion: '1.0.0', ...buildPayload(overrides)});

export const buildVariables = overrides => ({
  DATABASE_URL: 'postgres://db.invalid/bullfloat',
  SMTP_URL: 'smtp://mail.invalid',
  MAIL_FROM: 'Bullfloat <codes@example.com>',
  AUTH_CODE_SECRET: 'a-secret-of-thirty-two-characters',
  ...overrides,
});
