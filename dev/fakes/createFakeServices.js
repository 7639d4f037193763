import {createApiClient} from '~services/api/createApiClient';
import {blobTransport} from './blobTransport';
import {createFakeBilling} from './createFakeBilling';
import {createFakeCredentials} from './createFakeCredentials';
import {createFakeImagePicker} from './createFakeImagePicker';
import {createFakeLinks} from './createFakeLinks';
import {createFakeNetwork} from './createFakeNetwork';
import {createFakeNotifications} from './createFakeNotifications';
import {createFakePdf} from './createFakePdf';
import {createFakePrinting} from './createFakePrinting';
import {createFakeSharing} from './createFakeSharing';
import {createFakeSplash} from './createFakeSplash';
import {createFakeStorage} from './createFakeStorage';
import {createFakeViewCapture} from './createFakeViewCapture';

const FAKE_CONFIG = {
  apiUrl: 'https://api.bullfloat.invalid',
  termsUrl: 'https://bullfloat.invalid/terms',
  privacyUrl: 'https://bullfloat.invalid/privacy',
  updateUrl: 'https://bullfloat.invalid/download',
};

/**
 * Each override replaces one service, except `config`, whose values are merged. `billing` and `api`
 * are built on the overridden `network`, `credentials` and `config`.
 */
export const createFakeServices = (overrides = {}) => {
  const {credentials = createFakeCredentials(), network = createFakeNetwork()} = overrides;
  const config = {...FAKE_CONFIG, ...overrides.config};

  return {
    api: createApiClient({baseUrl: config.apiUrl, credentials, transport: blobTransport}),
    appInfo: {version: '1.0.0'},
    billing: createFakeBilling({network}),
    credentials,
    imagePicker: createFakeImagePicker(),
    links: createFakeLinks(),
    network,
    notifications: createFakeNotifications(),
    pdf: createFakePdf(),
    printing: createFakePrinting(),
    sharing: createFakeSharing(),
    splash: createFakeSplash(),
    storage: createFakeStorage(),
    viewCapture: createFakeViewCapture(),
    ...overrides,
    config,
  };
};
