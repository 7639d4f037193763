import {createFakeServices} from '~dev/fakes/createFakeServices';
import {startFakeServer} from '~dev/fakeServer/startFakeServer';
import {requestSignInCode, signIn} from '~redux/reducers/accountThunks';
import {createBackup} from '~redux/reducers/backupThunks';
import {createLoadedStore} from '~test/store/launchStore';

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

/** Returns {store, ...services}. Without `data`, the user has not finished Onboarding. */
export const createSignedInStore = async (server, data) => {
  const services = createFakeServices({config: {apiUrl: server.url}});
  const store = await createLoadedStore({services, data});
  await signInStore(server, store);
  return {store, ...services};
};

/** Backs up `data` from a store of its own, and returns the backup's {id, createdAt}. */
export const uploadBackup = async (server, data) => {
  const {store} = await createSignedInStore(server, data);
  await store.dispatch(createBackup());
  const {id, createdAt} = store.getState().backup.lastBackup;
  return {id, createdAt};
};
