import {persistStore} from 'redux-persist';
import {mapKeysToObject} from '~domain/collections';
import {failWrite, finishWrite} from '~redux/reducers/storageSlice';
import {createStorageEngine} from './createStorageEngine';
import {STORED_SLICE_NAMES} from './rowFormat';

const selectStoredSlices = state => mapKeysToObject(STORED_SLICE_NAMES, name => state[name]);

/**
 * Connects redux-persist to the storage engine. After a failed or slow read, redux-persist writes
 * the initial state over the stored data, so it starts only once the engine holds the data.
 */
export const createPersistence = (storage, getStore) => {
  const engine = createStorageEngine(storage);
  let persistor = null;
  let rehydration = null;
  let pendingLoad = null;

  const saveChanges = async () => {
    try {
      await engine.save();
    } catch (error) {
      getStore().dispatch(failWrite());
      throw error;
    }
    getStore().dispatch(finishWrite());
  };

  const startPersistor = async openEngine => {
    await openEngine(selectStoredSlices(getStore().getState()));
    rehydration ??= new Promise(resolve => {
      persistor = persistStore(getStore(), null, resolve);
    });
    await rehydration;
    return {unreadableBidCount: engine.getUnreadableBidCount()};
  };

  return {
    config: {
      key: 'root',
      whitelist: STORED_SLICE_NAMES,
      timeout: 0,
      // The engine gets the slices by reference, and serializes only what changed.
      serialize: false,
      deserialize: false,
      storage: {
        getItem: async () => engine.getSlices(),
        setItem: async (key, slices) => {
          // redux-persist reuses the `slices` object for its next call.
          engine.setSlices({...slices});
          // state.storage reports a failure, and the rows stay pending for the next save.
          await saveChanges().catch(() => {});
        },
      },
    },
    load: () => {
      pendingLoad ??= startPersistor(engine.load).finally(() => {
        pendingLoad = null;
      });
      return pendingLoad;
    },
    startEmpty: () => startPersistor(engine.startEmpty),
    replace: engine.replace,
    flush: () => {
      // Calls setItem synchronously with the edits that redux-persist has not passed on yet.
      persistor?.flush();
      return saveChanges();
    },
  };
};
