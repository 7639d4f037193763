import NetInfo from '@react-native-community/netinfo';
import {withServiceError} from './withServiceError';

const isOnline = async () => {
  // `fetch` returns a cached state, which iOS does not update while the app is in the background.
  const {isConnected} = await NetInfo.refresh();
  // null means unknown, and then the request itself decides.
  return isConnected !== false;
};

export const createNetwork = () => {
  // By default the library polls a Google address on iOS, for a value that the app does not read.
  NetInfo.configure({reachabilityShouldRun: () => false});

  return {isOnline: withServiceError(isOnline)};
};
