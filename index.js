// Defines crypto.getRandomValues, which uuid needs and Hermes lacks.
import 'react-native-get-random-values';
import {registerApp} from '~registerApp';
import {createTrialBilling} from '~services/billing/createTrialBilling';
import {createDeviceServices} from '~services/device/createDeviceServices';
import {createStorage} from '~services/device/createStorage';

registerApp({
  ...createDeviceServices(),
  billing: createTrialBilling({storage: createStorage('billing')}),
});
