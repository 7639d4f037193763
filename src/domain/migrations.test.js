import {FORMAT_VERSION, migrateData} from './migrations';

const buildVersionedData = formatVersion => ({
  formatVersion,
  profile: {name: 'Ortega Concrete'},
  settings: {steps: []},
  bids: [{id: 'bid-1'}],
});

const createMigration = step => data => ({
  ...data,
  settings: {steps: [...data.settings.steps, step]},
});

const MIGRATIONS = [createMigration('1 to 2'), createMigration('2 to 3')];

test('returns data of the current format unchanged', () => {
  expect(migrateData(buildVersionedData(FORMAT_VERSION))).toEqual(
    buildVersionedData(FORMAT_VERSION),
  );
});

test('applies every migration in order to the first format', () => {
  expect(migrateData(buildVersionedData(1), MIGRATIONS).settings.steps).toEqual([
    '1 to 2',
    '2 to 3',
  ]);
});

test('skips the migrations that the data already has', () => {
  expect(migrateData(buildVersionedData(2), MIGRATIONS).settings.steps).toEqual(['2 to 3']);
});

test('labels migrated data with the latest version', () => {
  expect(migrateData(buildVersionedData(1), MIGRATIONS).formatVersion).toBe(3);
});

test('rejects a newer format', () => {
  expect(() => migrateData(buildVersionedData(4), MIGRATIONS)).toThrow(
    expect.objectContaining({
      code: 'newer_format',
      message: 'Unsupported formatVersion 4: expected at most 3',
    }),
  );
});

test.each([undefined, null, 0, 1.5, '1'])('rejects formatVersion %p as invalid', formatVersion => {
  expect(() => migrateData(buildVersionedData(formatVersion))).toThrow(
    expect.objectContaining({code: 'invalid_format'}),
  );
});
