import * as v from 'valibot';
import {createFakeStorage} from '~dev/fakes/createFakeStorage';
import {bidSchema} from '~domain/schemas/bid';
import {profileSchema} from '~domain/schemas/profile';
import {settingsSchema} from '~domain/schemas/settings';
import {FORMAT_1_DATA, FORMAT_1_ROWS} from '~test/fixtures/format1';
import {getDataAfterRelaunch, getUserData, launchStore} from '~test/store/launchStore';
import {createStorageEngine} from './createStorageEngine';

describe('the rows of format 1', () => {
  let data;

  beforeEach(async () => {
    data = getUserData((await launchStore(FORMAT_1_ROWS)).store);
  });

  test('open with every field', () => {
    expect(data).toEqual(FORMAT_1_DATA);
  });

  test('open as data that the current schemas accept', () => {
    const schema = v.object({
      profile: profileSchema,
      settings: settingsSchema,
      bids: v.array(bidSchema),
    });

    expect(v.parse(schema, data)).toEqual(data);
  });
});

describe('a migration at launch', () => {
  const migrateNotes = data => ({
    ...data,
    formatVersion: data.formatVersion + 1,
    bids: data.bids.map(bid => ({...bid, notes: 'Migrated'})),
  });

  test('is stored for every bid', async () => {
    const storage = createFakeStorage({rows: FORMAT_1_ROWS});

    await createStorageEngine(storage, migrateNotes).load({});

    const {bids} = await getDataAfterRelaunch(storage);
    expect(bids.map(bid => bid.notes)).toEqual(['Migrated', 'Migrated']);
  });

  test('changes no row when it throws', async () => {
    const storage = createFakeStorage({rows: FORMAT_1_ROWS});
    const engine = createStorageEngine(storage, () => {
      throw new Error('Migration failed');
    });

    await expect(engine.load({})).rejects.toThrow('Migration failed');
    expect(storage.rows).toEqual(FORMAT_1_ROWS);
  });

  test('changes no row when its result cannot be written', async () => {
    const storage = createFakeStorage({rows: FORMAT_1_ROWS});
    storage.fault = {type: 'fail', methods: ['setMany']};

    await expect(createStorageEngine(storage, migrateNotes).load({})).rejects.toThrow('Simulated');
    expect(storage.rows).toEqual(FORMAT_1_ROWS);
  });
});
