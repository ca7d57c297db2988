import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import { Mutex } from '../../utils/Mutex';
import type { KeyValueStorage } from '../storage';

// Android cannot read a row above 2 MB, and a UTF-16 code unit takes up to 3 bytes.
const MAX_ROW_LENGTH = 500_000;
const ROW_SEPARATOR = '#';
const HIGH_SURROGATE = /[\uD800-\uDBFF]/;

// The library's default export is its legacy storage, which is another database.
const storage = createAsyncStorage('scrapline');
const mutex = new Mutex();

function getRowKey(key: string, rowIndex: number): string {
  return rowIndex === 0 ? key : `${key}${ROW_SEPARATOR}${rowIndex}`;
}

async function listRowKeys(key: string): Promise<string[]> {
  const laterKeys = (await storage.getAllKeys()).filter(rowKey => rowKey.startsWith(key + ROW_SEPARATOR));
  return Array.from({ length: 1 + laterKeys.length }, (_value, rowIndex) => getRowKey(key, rowIndex));
}

function splitValue(value: string): string[] {
  if (value.length <= MAX_ROW_LENGTH) {
    return [value];
  }
  // Half of a surrogate pair cannot be encoded as UTF-8.
  const rowLength = HIGH_SURROGATE.test(value.charAt(MAX_ROW_LENGTH - 1))
    ? MAX_ROW_LENGTH - 1
    : MAX_ROW_LENGTH;
  return [value.slice(0, rowLength), ...splitValue(value.slice(rowLength))];
}

/** Stores a long value in the rows `key`, `key#1`, `key#2` and so on. */
export const keyValueStorage: KeyValueStorage = {
  getItem: key =>
    mutex.runExclusively(async () => {
      const rows = await Promise.all((await listRowKeys(key)).map(rowKey => storage.getItem(rowKey)));
      return rows[0] === null ? null : rows.join('');
    }),
  setItem: (key, value) =>
    mutex.runExclusively(async () => {
      // The surplus rows of a longer value are emptied, because a deletion would be a second transaction.
      const emptyRows = (await listRowKeys(key)).map(rowKey => [rowKey, '']);
      const rows = splitValue(value).map((row, rowIndex) => [getRowKey(key, rowIndex), row]);
      await storage.setMany(Object.fromEntries([...emptyRows, ...rows]));
    }),
  removeItem: key => mutex.runExclusively(async () => storage.removeMany(await listRowKeys(key))),
  getAllKeys: async () => (await storage.getAllKeys()).filter(rowKey => !rowKey.includes(ROW_SEPARATOR)),
};
