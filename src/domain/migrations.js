// Stored data and backups share this list. MIGRATIONS[0] converts {profile, settings, bids} from
// format 1 to format 2, and so on. Append only: a released migration never changes.
const MIGRATIONS = [];

export const FORMAT_VERSION = MIGRATIONS.length + 1;

const createFormatError = (code, message) => Object.assign(new Error(message), {code});

/** Throws an error whose code is 'invalid_format' or 'newer_format'. */
export const assertSupportedFormat = (formatVersion, latestVersion = FORMAT_VERSION) => {
  if (!Number.isInteger(formatVersion) || formatVersion < 1) {
    throw createFormatError(
      'invalid_format',
      `Invalid formatVersion ${JSON.stringify(formatVersion)}: expected a positive integer`,
    );
  }
  if (formatVersion > latestVersion) {
    throw createFormatError(
      'newer_format',
      `Unsupported formatVersion ${formatVersion}: expected at most ${latestVersion}`,
    );
  }
};

/** Returns the same four fields in the latest format. `bids` is an array. */
export const migrateData = ({formatVersion, profile, settings, bids}, migrations = MIGRATIONS) => {
  const latestVersion = migrations.length + 1;
  assertSupportedFormat(formatVersion, latestVersion);

  const migratedData = migrations
    .slice(formatVersion - 1)
    .reduce((data, migrate) => migrate(data), {profile, settings, bids});
  return {...migratedData, formatVersion: latestVersion};
};
