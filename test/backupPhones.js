import {createFakeServices} from '~dev/fakes/createFakeServices';
import {startFakeServer} from '~dev/fakeServer/startFakeServer';
import {requestSignInCode, signIn} from '~redux/reducers/accountThunks';
import {createBackup} from '~redux/reducers/backupThunks';
import {loadStoredData, replaceStoredData} from '~redux/reducers/storageThunks';
import {createStore} from '~redux/store';

export const ACCOUNT_EMAIL = 'office@keystone.example';

/** Returns an object that holds a new fake server during each test of the calling file. */
export const setUpFakeServer = () => {
  const server = {};
  beforeEach(async () => {
    Object.assign(server, await startFakeServer());
  });
  afterEach(() => server.close());
  return server;
};

export const getServerBackups = (server, email = ACCOUNT_EMAIL) =>
  server.accounts.get(email).backups;

export const signInStore = async (server, store, email = ACCOUNT_EMAIL) => {
  await store.dispatch(requestSignInCode(email));
  await store.dispatch(signIn(email, server.codes.get(email)));
};

/** A signed-in phone without screens. Without `data` it has not finished Onboarding. */
export const launchPhone = async (server, data) => {
  const services = createFakeServices({config: {apiUrl: server.url}});
  const store = createStore(services);
  await store.dispatch(loadStoredData());
  if (data) {
    await store.dispatch(replaceStoredData(data));
  }
  await signInStore(server, store);
  return {store, ...services};
};

/** Backs up `data` from a phone of its own, and returns the backup's {id, createdAt}. */
export const uploadBackup = async (server, data) => {
  const {store} = await launchPhone(server, data);
  await store.dispatch(createBackup());
  const {id, createdAt} = store.getState().backup.lastBackup;
  return {id, createdAt};
};
