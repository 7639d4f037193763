import {assertSupportedFormat} from '~domain/migrations';
import {
  parseBidRow,
  parseCacheRow,
  parseManifestRow,
  parseProfileRows,
  parseSettingsRow,
} from './parseRows';
import {BID_ROW_PREFIX, FIXED_ROW_NAMES} from './rowFormat';
import {
  MANIFEST_ROW_NAME,
  createKey,
  findActiveGeneration,
  parseGeneration,
  splitIntoBatches,
} from './storageKeys';

/** Omits each row that the database cannot return. */
const readAvailableRows = async (storage, keys) => {
  try {
    return await storage.getMany(keys);
  } catch {
    // One such row rejects its whole batch.
    const rows = {};
    for (const key of keys) {
      Object.assign(rows, await storage.getMany([key]).catch(() => ({})));
    }
    return rows;
  }
};

const readManifest = async (storage, generation) => {
  const key = createKey(generation, MANIFEST_ROW_NAME);
  const rows = await storage.getMany([key]);
  return parseManifestRow(rows[key]);
};

const readBids = async (storage, generation, keys) => {
  const keyPrefix = createKey(generation, BID_ROW_PREFIX);
  const bidKeys = keys.filter(key => key.startsWith(keyPrefix));
  const bids = [];
  for (const batch of splitIntoBatches(bidKeys)) {
    const rows = await readAvailableRows(storage, batch);
    const parsedBids = batch.map(key => parseBidRow(rows[key], key.slice(keyPrefix.length)));
    bids.push(...parsedBids.filter(Boolean));
  }
  return {bids, unreadableBidCount: bidKeys.length - bids.length};
};

const readFixedRows = async (storage, generation) => {
  const keys = FIXED_ROW_NAMES.map(name => createKey(generation, name));
  const rows = await readAvailableRows(storage, keys);
  return Object.fromEntries(FIXED_ROW_NAMES.map((name, index) => [name, rows[keys[index]]]));
};

/** Never writes. Resolves to null on a first launch, and rejects if a required row is unreadable. */
export const readActiveGeneration = async (storage, initialSlices) => {
  const keys = await storage.getAllKeys();
  if (!keys.some(key => parseGeneration(key) > 0)) {
    return null;
  }

  const generation = findActiveGeneration(keys);
  const {formatVersion, lastPreservedGeneration} = await readManifest(storage, generation);
  // The other rows of a newer format could be mistaken for corrupt ones.
  assertSupportedFormat(formatVersion);

  const {bids, unreadableBidCount} = await readBids(storage, generation, keys);
  // Read last, so that a database that starts failing fails the load instead of hiding bids.
  const rows = await readFixedRows(storage, generation);

  return {
    generation,
    lastPreservedGeneration,
    unreadableBidCount,
    data: {
      formatVersion,
      profile: parseProfileRows(rows.profile, rows.logo),
      settings: parseSettingsRow(rows.settings),
      bids,
    },
    cacheSlices: {
      entitlement: parseCacheRow(rows.entitlement, initialSlices.entitlement),
      backup: parseCacheRow(rows.backup, initialSlices.backup),
    },
  };
};
