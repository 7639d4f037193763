// What a user does on the Backup & Restore screens, against a fake server.
import {screen} from '@testing-library/react-native';
import {createFakeServices} from '~dev/fakes/createFakeServices';
import {ACCOUNT_EMAIL} from '~test/fakeServer';
import {advanceTime, renderApp, renderAppFromStorage} from '~test/renderApp';
import {fillField, openSetting, pressButton} from './controls';

const RESPONSE_TIMEOUT_MS = 20_000;

/** Waits in real time, which sockets need, and does not move the fake clock. */
export const waitForText = async text => {
  const deadlineMs = jest.getRealSystemTime() + RESPONSE_TIMEOUT_MS;
  while (!screen.queryByText(text) && jest.getRealSystemTime() < deadlineMs) {
    await advanceTime(0);
  }
  return screen.getByText(text);
};

export const waitForBackupList = () => waitForText(/backups are kept|No backups yet|Can't show/);

const createServices = server => createFakeServices({config: {apiUrl: server.url}});

/** `options` are those of `renderApp`. */
export const openBackupFromSettings = async (server, options) => {
  const app = await renderApp({services: createServices(server), ...options});
  await openSetting('Backup & Restore');
  return app;
};

export const openBackupFromOnboarding = async server => {
  const app = await renderAppFromStorage(createServices(server));
  await pressButton('Restore from a backup');
  return app;
};

export const requestCode = async (email = ACCOUNT_EMAIL) => {
  await fillField('Your email', email);
  await pressButton('Email me a code');
  await waitForText('Check your email');
};

export const signInWithCode = async server => {
  await requestCode();
  await fillField('6-digit code', server.codes.get(ACCOUNT_EMAIL));
  await waitForBackupList();
};
