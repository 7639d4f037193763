// A key is `data/<generation>/<row name>`. A generation is one complete copy of the data.
const KEY_PATTERN = /^data\/(\d+)\//;

// SQLite binds at most 999 variables in one statement on older Android versions.
const MAX_KEYS_PER_CALL = 999;

export const MANIFEST_ROW_NAME = 'manifest';

export const createKey = (generation, rowName) => `data/${generation}/${rowName}`;

/** Generations start at 1. Returns 0 for a key that belongs to another module. */
export const parseGeneration = key => Number(KEY_PATTERN.exec(key)?.[1] ?? 0);

export const findLastGeneration = keys =>
  keys.reduce((last, key) => Math.max(last, parseGeneration(key)), 0);

/** The manifest is written last, so a generation without one is incomplete. */
export const findActiveGeneration = keys =>
  findLastGeneration(
    keys
      .filter(key => key.endsWith(MANIFEST_ROW_NAME))
      .filter(key => key === createKey(parseGeneration(key), MANIFEST_ROW_NAME)),
  );

export const splitIntoBatches = items =>
  Array.from({length: Math.ceil(items.length / MAX_KEYS_PER_CALL)}, (_, index) =>
    items.slice(index * MAX_KEYS_PER_CALL, (index + 1) * MAX_KEYS_PER_CALL),
  );
