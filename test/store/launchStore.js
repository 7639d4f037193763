import {createFakeServices} from '~dev/fakes/createFakeServices';
import {createFakeStorage} from '~dev/fakes/createFakeStorage';
import {loadStoredData, replaceStoredData} from '~redux/reducers/storageThunks';
import {createStore} from '~redux/store';

/** A store on a copy of `rows`, as at a launch, before anything is loaded. */
export const createUnloadedStore = rows => {
  const storage = createFakeStorage({rows});
  return {storage, store: createStore({storage})};
};

/** The same after one attempt to load. `storage.calls` starts empty. */
export const launchStore = async rows => {
  const {storage, store} = createUnloadedStore(rows);
  await store.dispatch(loadStoredData());
  storage.calls = [];
  return {storage, store};
};

/** A store on `services` that has stored `data`, or is a fresh install without it. */
export const createLoadedStore = async ({services = createFakeServices(), data}) => {
  const store = createStore(services);
  await store.dispatch(loadStoredData());
  if (data) {
    await store.dispatch(replaceStoredData(data));
  }
  return store;
};

/** Returns {profile, settings, bids}, with the bids in the order of their numbers. */
export const getUserData = store => {
  const {profile, settings, bids} = store.getState();
  return {
    profile,
    settings,
    bids: Object.values(bids.entities).sort((a, b) => a.number - b.number),
  };
};

/** What the user would find if the app were killed now and opened again. */
export const getDataAfterRelaunch = async storage => {
  const {store} = await launchStore(storage.rows);
  const {loadError} = store.getState().storage;
  if (loadError) {
    throw new Error(`The relaunch failed with loadError "${loadError}"`);
  }
  return getUserData(store);
};
