// Android writes a row of any size, but reads it through a 2 MB CursorWindow.
const MAX_READABLE_ROW_BYTES = 2 * 1024 * 1024;
// SQLite's limit on bound variables before Android 12.
const MAX_KEYS_PER_CALL = 999;
const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;

export const WRITE_METHODS = ['setMany', 'removeMany'];

const isTooLargeToRead = value =>
  value.length * MAX_UTF8_BYTES_PER_CODE_UNIT > MAX_READABLE_ROW_BYTES &&
  new TextEncoder().encode(value).length > MAX_READABLE_ROW_BYTES;

const applyFault = async (fault, method) => {
  if (!fault || (fault.methods && !fault.methods.includes(method))) {
    return;
  }
  if (fault.skipCount > 0) {
    fault.skipCount -= 1;
    return;
  }
  if (fault.count === 0) {
    return;
  }
  fault.count = (fault.count ?? Infinity) - 1;

  if (fault.type === 'fail') {
    throw new Error(`Simulated failure of storage.${method}`);
  }
  await new Promise(resolve => {
    if (fault.type === 'delay') {
      setTimeout(resolve, fault.delayMs);
    }
  });
};

/**
 * An in-memory async-storage with Android's limits. It starts from a copy of `rows`, and calls
 * `onChange(rows)` after each write.
 *
 * `storage.fault = {type: 'fail' | 'hang' | 'delay', delayMs, methods, skipCount, count}` lets
 * `skipCount` calls of `methods` through and then affects `count` of them. By default it affects
 * every call of every method. A call that fails or hangs changes no row.
 */
export const createFakeStorage = ({rows = {}, onChange} = {}) => {
  const beginCall = async (method, keys) => {
    storage.calls.push({method, keys});
    if (keys.length > MAX_KEYS_PER_CALL) {
      throw new Error(`${method} got ${keys.length} keys: expected at most ${MAX_KEYS_PER_CALL}`);
    }
    await applyFault(storage.fault, method);
  };

  const readRow = key => {
    const value = storage.rows[key] ?? null;
    if (value !== null && isTooLargeToRead(value)) {
      throw new Error(`Row too big to fit into CursorWindow: ${key}`);
    }
    return value;
  };

  const storage = {
    rows: {...rows},
    calls: [],
    fault: null,

    getAllKeys: async () => {
      await beginCall('getAllKeys', []);
      return Object.keys(storage.rows);
    },

    getMany: async keys => {
      await beginCall('getMany', keys);
      return Object.fromEntries(keys.map(key => [key, readRow(key)]));
    },

    setMany: async entries => {
      const keys = Object.keys(entries);
      await beginCall('setMany', keys);
      const invalidKey = keys.find(key => typeof entries[key] !== 'string');
      if (invalidKey) {
        throw new Error(`Value of ${invalidKey} is ${entries[invalidKey]}: expected a string`);
      }
      Object.assign(storage.rows, entries);
      onChange?.(storage.rows);
    },

    removeMany: async keys => {
      await beginCall('removeMany', keys);
      keys.forEach(key => delete storage.rows[key]);
      onChange?.(storage.rows);
    },
  };
  return storage;
};
