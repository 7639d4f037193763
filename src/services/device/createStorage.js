import {createAsyncStorage} from '@react-native-async-storage/async-storage';

/** Each `databaseName` is a separate SQLite file, so renaming one orphans its rows. */
export const createStorage = databaseName => {
  const database = createAsyncStorage(databaseName);
  return {
    getAllKeys: () => database.getAllKeys(),
    getMany: keys => database.getMany(keys),
    setMany: entries => database.setMany(entries),
    removeMany: keys => database.removeMany(keys),
  };
};
