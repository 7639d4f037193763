import {migrateData} from '~domain/migrations';
import {createSerialQueue} from '~utils/createSerialQueue';
import {withTimeout} from '~utils/withTimeout';
import {createSlices} from '../createSlices';
import {readActiveGeneration} from './readGeneration';
import {listChangedRowNames} from './rowFormat';
import {findLastGeneration} from './storageKeys';
import {writeNewGeneration, writeRows} from './writeGeneration';

const TIMEOUT_MS = 20_000;

const rejectOnTimeout = promise => withTimeout(promise, TIMEOUT_MS);

/** Owns the rows that docs/data-format.md describes, and runs one write at a time. */
export const createStorageEngine = (storage, migrate = migrateData) => {
  // Both are null until `load` or `startEmpty` succeeds.
  let generation = null;
  let slices = null;
  // The rows whose stored text is behind `slices`.
  let pendingRowNames = new Set();
  let lastPreservedGeneration = 0;
  let unreadableBidCount = 0;
  const enqueue = createSerialQueue();

  const setSlices = nextSlices => {
    listChangedRowNames(slices, nextSlices).forEach(name => pendingRowNames.add(name));
    slices = nextSlices;
  };

  const openNewGeneration = async newSlices => {
    generation = await writeNewGeneration(storage, newSlices, lastPreservedGeneration);
    slices = newSlices;
  };

  const openStoredData = async stored => {
    const data = migrate(stored.data);
    const storedSlices = {...stored.cacheSlices, ...createSlices(data)};
    unreadableBidCount = stored.unreadableBidCount;
    lastPreservedGeneration =
      unreadableBidCount > 0 ? stored.generation : stored.lastPreservedGeneration;

    if (data.formatVersion !== stored.data.formatVersion) {
      return openNewGeneration(storedSlices);
    }
    generation = stored.generation;
    slices = storedSlices;
  };

  const openEmptyData = async initialSlices => {
    unreadableBidCount = 0;
    lastPreservedGeneration = findLastGeneration(await storage.getAllKeys());
    await openNewGeneration(initialSlices);
  };

  const openOnce = openData => enqueue(() => generation === null && openData());

  // The read is outside the queue, so one that hangs does not block the next attempt.
  const load = async initialSlices => {
    if (generation === null) {
      const stored = await readActiveGeneration(storage, initialSlices);
      await openOnce(() => (stored ? openStoredData(stored) : openNewGeneration(initialSlices)));
    }
  };

  const writePendingRows = async () => {
    const rowNames = [...pendingRowNames];
    pendingRowNames.clear();
    try {
      await writeRows(storage, generation, slices, rowNames);
    } catch (error) {
      pendingRowNames = new Set([...rowNames, ...pendingRowNames]);
      throw error;
    }
  };

  const replaceSlices = async (replacement, onReplaced) => {
    if (generation === null) {
      throw new Error('Cannot replace the stored data before it is loaded');
    }
    const writtenSlices = {...slices, ...replacement};
    generation = await writeNewGeneration(storage, writtenSlices, lastPreservedGeneration);

    // An edit made during the write stays pending only if its slice was not replaced.
    slices = {...slices, ...replacement};
    pendingRowNames = new Set(listChangedRowNames(writtenSlices, slices));
    // Called in the same tick, so that the old state cannot reach the new generation.
    onReplaced();
  };

  return {
    load: initialSlices => rejectOnTimeout(load(initialSlices)),
    startEmpty: initialSlices => rejectOnTimeout(openOnce(() => openEmptyData(initialSlices))),
    getUnreadableBidCount: () => unreadableBidCount,
    getSlices: () => slices,
    setSlices,
    // A write that times out keeps its position in the queue, so it cannot overwrite a later one.
    save: () => rejectOnTimeout(enqueue(writePendingRows)),
    replace: (replacement, onReplaced) => enqueue(() => replaceSlices(replacement, onReplaced)),
  };
};
