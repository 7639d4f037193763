import {createApiClient} from '~services/api/createApiClient';
import {createCredentials} from './createCredentials';
import {createNetwork} from './createNetwork';
import {createPdf} from './createPdf';
import {createStorage} from './createStorage';
import {imagePicker} from './imagePicker';
import {links} from './links';
import {nativeTransport} from './nativeTransport';
import {createNotifications} from './notifications/createNotifications';
import {printing} from './printing';
import {readAppInfo} from './readAppInfo';
import {readConfig} from './readConfig';
import {sharing} from './sharing';
import {splash} from './splash';
import {viewCapture} from './viewCapture';

/** Creates every service of a phone except `billing`, which the entry point chooses. */
export const createDeviceServices = configOverrides => {
  const config = {...readConfig(), ...configOverrides};
  // The adapters keep their flags apart from the user's data, which a restore replaces.
  const adapterStorage = createStorage('adapters');
  const credentials = createCredentials({storage: adapterStorage});

  return {
    api: createApiClient({baseUrl: config.apiUrl, credentials, transport: nativeTransport}),
    appInfo: readAppInfo(),
    config,
    credentials,
    imagePicker,
    links,
    network: createNetwork(),
    notifications: createNotifications({storage: adapterStorage}),
    pdf: createPdf(),
    printing,
    sharing,
    splash,
    storage: createStorage('bullfloat'),
    viewCapture,
  };
};
