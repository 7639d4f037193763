import {createApiClient} from '~services/api/createApiClient';
import {createNetwork} from './createNetwork';
import {createPdf} from './createPdf';
import {createStorage} from './createStorage';
import {credentials} from './credentials';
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

  return {
    api: createApiClient({baseUrl: config.apiUrl, credentials, transport: nativeTransport}),
    appInfo: readAppInfo(),
    config,
    credentials,
    imagePicker,
    links,
    network: createNetwork(),
    // Its flag stays apart from the user's data, which a restore replaces.
    notifications: createNotifications({storage: createStorage('notifications')}),
    pdf: createPdf(),
    printing,
    sharing,
    splash,
    storage: createStorage('bullfloat'),
    viewCapture,
  };
};
