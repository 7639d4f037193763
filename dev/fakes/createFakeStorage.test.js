import {createFakeStorage} from './createFakeStorage';

afterEach(() => jest.useRealTimers());

test('reads an existing row, and null for a missing one', async () => {
  const storage = createFakeStorage({rows: {a: '1'}});

  expect(await storage.getMany(['a', 'b'])).toEqual({a: '1', b: null});
});

test('leaves the rows that it started from unchanged', async () => {
  const rows = {a: '1'};

  await createFakeStorage({rows}).setMany({a: '2'});

  expect(rows).toEqual({a: '1'});
});

test('passes the rows to onChange after each write', async () => {
  const changes = [];
  const storage = createFakeStorage({onChange: rows => changes.push({...rows})});

  await storage.setMany({a: '1', b: '2'});
  await storage.removeMany(['a']);

  expect(changes).toEqual([{a: '1', b: '2'}, {b: '2'}]);
});

test('writes a row above 2 MB of UTF-8 but cannot read it', async () => {
  const storage = createFakeStorage();

  await storage.setMany({a: 'é'.repeat(1_100_000)});

  await expect(storage.getMany(['a'])).rejects.toThrow('Row too big');
});

test('rejects a call with 1,000 keys', async () => {
  const keys = Array.from({length: 1000}, (_, index) => `key-${index}`);

  await expect(createFakeStorage().removeMany(keys)).rejects.toThrow('expected at most 999');
});

test('rejects a value that is not a string', async () => {
  await expect(createFakeStorage().setMany({a: null})).rejects.toThrow('expected a string');
});

test('fails only the chosen call', async () => {
  const storage = createFakeStorage();
  storage.fault = {type: 'fail', methods: ['setMany'], skipCount: 1, count: 1};

  await storage.getAllKeys();
  await Promise.allSettled(['a', 'b', 'c'].map(key => storage.setMany({[key]: '1'})));

  expect(storage.rows).toEqual({a: '1', c: '1'});
});

test.each([
  {type: 'delay', elapsedMs: 499, expectedRows: {}},
  {type: 'delay', elapsedMs: 500, expectedRows: {a: '1'}},
  {type: 'hang', elapsedMs: 60_000, expectedRows: {}},
])('holds $expectedRows $elapsedMs ms into a $type', async ({type, elapsedMs, expectedRows}) => {
  jest.useFakeTimers();
  const storage = createFakeStorage();
  storage.fault = {type, delayMs: 500};

  storage.setMany({a: '1'});
  await jest.advanceTimersByTimeAsync(elapsedMs);

  expect(storage.rows).toEqual(expectedRows);
});
