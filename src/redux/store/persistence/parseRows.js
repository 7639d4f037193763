// These checks are structural, and hold for every released format because they precede migration.
// The full schemas would slow the launch, and would lock a user out over one value out of range.
const isObject = value => typeof value === 'object' && value !== null;

const isProfile = value => value === null || typeof value?.name === 'string';

const isSettings = value => isObject(value?.rates) && Number.isInteger(value.nextBidNumber);

const isBid = value =>
  isObject(value) &&
  typeof value.number === 'number' &&
  typeof value.status === 'string' &&
  typeof value.jobName === 'string' &&
  typeof value.createdAt === 'string' &&
  typeof value.customer?.name === 'string' &&
  Array.isArray(value.sections) &&
  Array.isArray(value.lineItems) &&
  (value.status === 'draft' || (isObject(value.totals) && isObject(value.settingsSnapshot)));

/** Returns undefined for a row that is missing or is not JSON. */
const parseJson = text => {
  try {
    return JSON.parse(text ?? '');
  } catch {
    return undefined;
  }
};

const parseRequiredRow = (rowName, text, isValid) => {
  const value = parseJson(text);
  if (!isValid(value)) {
    throw new Error(`Row "${rowName}" is missing or corrupt`);
  }
  return value;
};

export const parseManifestRow = text => parseRequiredRow('manifest', text, isObject);

export const parseSettingsRow = text => parseRequiredRow('settings', text, isSettings);

export const parseProfileRows = (profileText, logoText) => {
  const profile = parseRequiredRow('profile', profileText, isProfile);
  return profile && {...profile, logoLocalUri: logoText || null};
};

/** For a slice that the app can fetch again, whose corruption must not fail the load. */
export const parseCacheRow = (text, initialValue) => {
  const value = parseJson(text);
  return isObject(value) ? value : initialValue;
};

/** Returns null unless `text` holds the bid with this `id`. */
export const parseBidRow = (text, id) => {
  const value = parseJson(text);
  return isBid(value) && value.id === id ? value : null;
};
