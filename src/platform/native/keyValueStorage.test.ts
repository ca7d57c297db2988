import { keyValueStorage } from './keyValueStorage';

const mockRows = new Map();

// Another name would lose the unsent writes of every installed app.
jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: databaseName =>
    databaseName === 'scrapline' && {
      getAllKeys: async () => [...mockRows.keys()],
      getItem: async key => mockRows.get(key)?.toString() ?? null,
      setMany: async rows => Object.keys(rows).forEach(key => mockRows.set(key, Buffer.from(rows[key]))),
      removeMany: async keys => keys.forEach(key => mockRows.delete(key)),
    },
}));

const LONG_VALUE = `${'क'.repeat(499_999)}🚗${'ख'.repeat(900_000)}`;

beforeEach(() => mockRows.clear());

test('reads a single row from the database named "scrapline"', async () => {
  mockRows.set('sendQueue', 'stored value');

  expect(await keyValueStorage.getItem('sendQueue')).toBe('stored value');
});

test('returns null for a missing key', async () => {
  expect(await keyValueStorage.getItem('sendQueue')).toBeNull();
});

test('stores a long value intact in rows below 2 MB', async () => {
  await keyValueStorage.setItem('cache', LONG_VALUE);

  expect(Math.max(...[...mockRows.values()].map(row => row.byteLength))).toBeLessThan(2_000_000);
  expect((await keyValueStorage.getItem('cache')) === LONG_VALUE).toBe(true);
  expect(await keyValueStorage.getAllKeys()).toEqual(['cache']);
});

test('leaves nothing of a long value that a short one replaces at once', async () => {
  keyValueStorage.setItem('cache', LONG_VALUE);

  await keyValueStorage.setItem('cache', 'short');

  expect([...mockRows.values()].join('')).toBe('short');
});

test('removes every row of a long value', async () => {
  await keyValueStorage.setItem('cache', LONG_VALUE);

  await keyValueStorage.removeItem('cache');

  expect(mockRows.size).toBe(0);
});
