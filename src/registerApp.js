import {AppRegistry} from 'react-native';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {snoozeInBackground} from '~redux/reducers/reminderThunks';
import {createStore} from '~redux/store';
import {name as appName} from '../app.json';
import App from './App';

/** Starts the app on a phone, with the services that the entry point built. */
export const registerApp = services => {
  const store = createStore(services);
  services.notifications.setBackgroundHandler(({bidId}) =>
    store.dispatch(snoozeInBackground(bidId)),
  );

  const Root = () => (
    <SafeAreaProvider>
      <App services={services} store={store} />
    </SafeAreaProvider>
  );
  AppRegistry.registerComponent(appName, () => Root);
};
