import { buildDetailEntry } from './cacheEntries';
import { createCacheStorage } from './cacheStorage';
import { createTestPlatform } from '../../../dev/jest/createTestPlatform';
import { buildLead } from '../../../dev/jest/factories/leads';
import { buildVehicle } from '../../../dev/jest/factories/vehicles';

const KEY = 'cache';
const vehicleEntries = Array.from({ length: 50 }, () => buildDetailEntry('getVehicle', buildVehicle()));
const record = { userId: 'user-1', entries: [buildDetailEntry('getLead', buildLead()), ...vehicleEntries] };

async function storeRecord() {
  const { keyValueStorage } = createTestPlatform();
  await createCacheStorage(keyValueStorage).setItem(KEY, record);
  return { keyValueStorage, cacheStorage: createCacheStorage(keyValueStorage) };
}

test('reads the stored entries in their order', async () => {
  const { cacheStorage } = await storeRecord();

  expect(await cacheStorage.getItem(KEY)).toEqual(record);
});

test('rewrites only the main record and the shard of a changed vehicle', async () => {
  const { keyValueStorage, cacheStorage } = await storeRecord();
  const { entries } = await cacheStorage.getItem(KEY);
  const setItem = jest.spyOn(keyValueStorage, 'setItem');

  await cacheStorage.setItem(KEY, { entries: [{ ...entries.at(-1) }, ...entries.slice(0, -1)] });

  expect(setItem).toHaveBeenCalledTimes(2);
});

test('leaves no vehicle in any row once the entries are removed', async () => {
  const { keyValueStorage, cacheStorage } = await storeRecord();

  await cacheStorage.setItem(KEY, { entries: [] });

  const rows = await Promise.all((await keyValueStorage.getAllKeys()).map(keyValueStorage.getItem));
  expect(rows.join()).not.toContain('getVehicle');
});

test('reads a record that an earlier version stored without shards', async () => {
  const { keyValueStorage } = createTestPlatform();
  await keyValueStorage.setItem(
    KEY,
    JSON.stringify({ userId: JSON.stringify(record.userId), entries: JSON.stringify(record.entries) }),
  );

  expect(await createCacheStorage(keyValueStorage).getItem(KEY)).toEqual(record);
});
