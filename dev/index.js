import 'react-native-get-random-values';
import {registerApp} from '~registerApp';
import {createDeviceServices} from '~services/device/createDeviceServices';
import {createStorage} from '~services/device/createStorage';
import {createFakeBilling} from './fakes/createFakeBilling';
import {getLocalApiUrl} from './getLocalApiUrl';

const services = createDeviceServices({apiUrl: getLocalApiUrl()});

registerApp({
  ...services,
  billing: createFakeBilling({network: services.network, storage: createStorage('fake-billing')}),
});
