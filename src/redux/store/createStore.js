import {configureStore, createListenerMiddleware} from '@reduxjs/toolkit';
import {FLUSH, PERSIST, REHYDRATE, persistReducer} from 'redux-persist';
import {replaceData} from '~redux/reducers/storageSlice';
import {createPersistence} from './persistence/createPersistence';
import rootReducer from './rootReducer';

// These checks walk the state on every action, which is too slow for thousands of bids.
const DEVELOPMENT_CHECK_OPTIONS = {
  ignoredPaths: ['bids', 'backup.lastBackup'],
  warnAfter: Infinity,
};

/** The store reads and writes no storage until `loadStoredData` is dispatched. */
export const createStore = services => {
  const persistence = createPersistence(services.storage, () => store);

  const store = configureStore({
    reducer: persistReducer(persistence.config, rootReducer),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: {...services, persistence}},
        immutableCheck: DEVELOPMENT_CHECK_OPTIONS,
        serializableCheck: {
          ...DEVELOPMENT_CHECK_OPTIONS,
          // The first two carry functions, and the others every bid.
          ignoredActions: [FLUSH, PERSIST, REHYDRATE, replaceData.type],
        },
      }).prepend(createListenerMiddleware().middleware),
  });
  return store;
};
