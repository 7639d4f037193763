import {FORMAT_VERSION} from '~domain/migrations';
import {listRowNames, serializeRow} from './rowFormat';
import {
  MANIFEST_ROW_NAME,
  createKey,
  findLastGeneration,
  parseGeneration,
  splitIntoBatches,
} from './storageKeys';

const createEntries = (generation, slices, rowNames) =>
  rowNames.map(name => [createKey(generation, name), serializeRow(slices, name)]);

// Each batch is one transaction. Calls that are not awaited can complete out of order.
const setEntries = async (storage, entries) => {
  for (const batch of splitIntoBatches(entries)) {
    await storage.setMany(Object.fromEntries(batch));
  }
};

const removeKeys = async (storage, keys) => {
  for (const batch of splitIntoBatches(keys)) {
    await storage.removeMany(batch);
  }
};

const removeGenerations = async (storage, isObsolete) => {
  try {
    const keys = await storage.getAllKeys();
    const obsoleteKeys = keys.filter(key => isObsolete(parseGeneration(key)));
    await removeKeys(storage, obsoleteKeys);
  } catch {
    // Nothing reads these rows, and the next new generation removes them.
  }
};

/** Updates `rowNames` in place. Removals cannot join the transaction, so they follow it. */
export const writeRows = async (storage, generation, slices, rowNames) => {
  const entries = createEntries(generation, slices, rowNames);
  const savedEntries = entries.filter(([, text]) => text !== null);
  const deletedKeys = entries.filter(([, text]) => text === null).map(([key]) => key);
  await setEntries(storage, savedEntries);
  await removeKeys(storage, deletedKeys);
};

/**
 * Writes `slices` under unused keys, and resolves to the new generation. Its manifest, the last
 * row written, makes it the active one. Only then are the generations between
 * `lastPreservedGeneration` and it removed.
 */
export const writeNewGeneration = async (storage, slices, lastPreservedGeneration) => {
  const generation = findLastGeneration(await storage.getAllKeys()) + 1;
  const manifest = {formatVersion: FORMAT_VERSION, lastPreservedGeneration};
  try {
    await setEntries(storage, [
      ...createEntries(generation, slices, listRowNames(slices)),
      [createKey(generation, MANIFEST_ROW_NAME), JSON.stringify(manifest)],
    ]);
  } catch (error) {
    // The incomplete rows may be what filled the disk.
    await removeGenerations(storage, other => other === generation);
    throw error;
  }
  await removeGenerations(storage, other => other > lastPreservedGeneration && other < generation);
  return generation;
};
