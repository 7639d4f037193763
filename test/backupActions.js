// What a user does on the Backup & Restore screens, against a fake server.
import {screen} from '@testing-library/react-native';
import {createFakeServices} from '~dev/fakes/createFakeServices';
import {ACCOUNT_EMAIL} from './backupPhones';
import {launchApp, renderApp} from './renderApp';
import {fillField, openSetting, pressButton} from './userActions';

// Sockets take real time while timers are fake, so a wait needs many short steps.
const RESPONSE_WAIT_OPTIONS = {interval: 0.25, timeout: 500};

export const waitForText = text => screen.findByText(text, {}, RESPONSE_WAIT_OPTIONS);

export const waitForBackupList = () => waitForText(/backups are kept|No backups yet|Can't show/);

const createServices = server => createFakeServices({config: {apiUrl: server.url}});

/** `options` are those of `renderApp`. */
export const openBackupFromSettings = async (server, options) => {
  const app = await renderApp({services: createServices(server), ...options});
  await openSetting('Backup & Restore');
  return app;
};

export const openBackupFromOnboarding = async server => {
  const app = await launchApp(createServices(server));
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
