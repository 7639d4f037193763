import {act, render, screen} from '@testing-library/react-native';
import {AppState, TextInput} from 'react-native';
import App from '~App';
import {buildData, buildEntitlement} from '~dev/builders';
import {createFakeServices} from '~dev/fakes/createFakeServices';
import {seedStore} from '~dev/seedStore';
import {createStore} from '~redux/store';
import {installFakeClock} from './clock';

// Every test of a file that imports this module starts at TEST_NOW.
beforeEach(installFakeClock);

// React Native's mock of TextInput lacks this method.
TextInput.prototype.setSelection = jest.fn();

const appStateListeners = new Set();

AppState.addEventListener.mockImplementation((eventName, listener) => {
  appStateListeners.add(listener);
  return {remove: () => appStateListeners.delete(listener)};
});

export const advanceTime = durationMs => act(() => jest.advanceTimersByTimeAsync(durationMs));

/** `appState` is 'active' or 'background'. */
export const setAppState = appState =>
  act(async () => appStateListeners.forEach(listener => listener(appState)));

const mountApp = async (services, store) => {
  render(<App services={services} store={store} />);
  await advanceTime(0);
  return {services, store};
};

/** Launches the app on whatever `services.storage` holds: by default, a fresh install. */
export const renderAppFromStorage = (services = createFakeServices()) =>
  mountApp(services, createStore(services));

export const relaunchApp = async services => {
  await setAppState('background');
  screen.unmount();
  return renderAppFromStorage(services);
};

/** Launches the app of a subscriber who is past Onboarding. `data` is the argument of `buildData`. */
export const renderApp = async ({
  services = createFakeServices(),
  entitlement = buildEntitlement(),
  ...data
} = {}) => {
  const store = createStore(services);
  await store.dispatch(seedStore(buildData(data), entitlement));
  return mountApp(services, store);
};
