import {getVersion} from 'react-native-device-info';

export const readAppInfo = () => ({version: getVersion()});
