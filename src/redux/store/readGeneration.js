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

const readNamedRows = async (storage, generation, rowNames) => {
  const rows = await storage.getMany(rowNames.map(name => createKey(generation, name)));
  return Object.fromEntries(rowNames.map(name => [name, rows[createKey(generation, name)]]));
};

/** Omits each row whose read is rejected. */
const readRowsIndividually = async (storage, keys) => {
  const rows = {};
  for (const key of keys) {
    Object.assign(rows, await storage.getMany([key]).catch(() => ({})));
  }
  return rows;
};

const readBids = async (storage, generation, keys) => {
  const keyPrefix = createKey(generation, BID_ROW_PREFIX);
  const bidKeys = keys.filter(key => key.startsWith(keyPrefix));
  const bids = [];
  for (const batch of splitIntoBatches(bidKeys)) {
    // One row that the database cannot return rejects its whole batch.
    const rows = await storage.getMany(batch).catch(() => readRowsIndividually(storage, batch));
    const parsedBids = batch.map(key => parseBidRow(rows[key], key.slice(keyPrefix.length)));
    bids.push(...parsedBids.filter(Boolean));
  }
  return {bids, unreadableBidCount: bidKeys.length - bids.length};
};

/** Never writes. Resolves to null on a first launch, and rejects if a required row is unreadable. */
export const readActiveGeneration = async (storage, initialSlices) => {
  const keys = await storage.getAllKeys();
  if (!keys.some(key => parseGeneration(key) > 0)) {
    return null;
  }

  const generation = findActiveGeneration(keys);
  const manifestRows = await readNamedRows(storage, generation, [MANIFEST_ROW_NAME]);
  const {formatVersion, lastPreservedGeneration} = parseManifestRow(manifestRows.manifest);
  // The other rows of a newer format could be mistaken for corrupt ones.
  assertSupportedFormat(formatVersion);

  const {bids, unreadableBidCount} = await readBids(storage, generation, keys);
  // Read last, so that a database that stops responding fails the load instead of hiding bids.
  const rows = await readNamedRows(storage, generation, FIXED_ROW_NAMES);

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
