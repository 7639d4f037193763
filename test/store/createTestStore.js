import {configureStore} from '@reduxjs/toolkit';
import {buildData} from '~dev/builders';
import {createFakeServices} from '~dev/fakes/createFakeServices';
import {createSlices} from '~redux/store/createSlices';
import rootReducer from '~redux/store/rootReducer';

/** A store without persistence. `data` is the argument of `buildData`. */
export const createTestStore = ({services = createFakeServices(), ...data} = {}) =>
  configureStore({
    reducer: rootReducer,
    preloadedState: createSlices(buildData(data)),
    // The development checks warn when a busy machine slows them down.
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: services},
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
