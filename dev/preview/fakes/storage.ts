import * as indexedDb from 'idb-keyval';
import { v5 as hashToUuid } from 'uuid';

import type { FileStore, KeyValueStorage, TokenStorage } from '../../../src/platform/storage';
import type { DeviceInfo } from '../../../src/platform/system';
import { TOKENS_KEY } from '../storageKeys';

const DEVICE_ID_KEY = 'preview.deviceId';

export const fakeKeyValueStorage: KeyValueStorage = {
  getItem: async key => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async key => localStorage.removeItem(key),
  getAllKeys: async () => Object.keys(localStorage),
};

export function createFakeTokenStorage(storage: KeyValueStorage): TokenStorage {
  return {
    readTokens: () => storage.getItem(TOKENS_KEY),
    writeTokens: serializedTokens => storage.setItem(TOKENS_KEY, serializedTokens),
    deleteTokens: () => storage.removeItem(TOKENS_KEY),
  };
}

export const fakeTokenStorage = createFakeTokenStorage(fakeKeyValueStorage);

export const fakeDeviceInfo: DeviceInfo = {
  getDeviceId: async () => {
    const deviceId = localStorage.getItem(DEVICE_ID_KEY) ?? crypto.randomUUID();
    localStorage.setItem(DEVICE_ID_KEY, deviceId);
    return deviceId;
  },
};

/** Keeps files in IndexedDB, so that they survive a reload as a phone's files survive a restart. */
export async function createFakeFileStore(): Promise<FileStore> {
  const storedFiles = await indexedDb.entries<string, Blob>();
  const objectUrls = new Map(storedFiles.map(([fileName, blob]) => [fileName, URL.createObjectURL(blob)]));
  return {
    importFile: async (sourceUri, fileName) => {
      await indexedDb.set(fileName, await (await fetch(sourceUri)).blob());
      objectUrls.set(fileName, sourceUri);
    },
    // A name-based UUID is a SHA-1 digest, and unlike `crypto.subtle` it needs no secure context.
    hashFile: async sourceUri =>
      hashToUuid(new Uint8Array(await (await fetch(sourceUri)).arrayBuffer()), hashToUuid.URL),
    listFileNames: () => indexedDb.keys<string>(),
    getFileUri: fileName => objectUrls.get(fileName) ?? '',
    appendFileToForm: async (form, fileName) => {
      const blob = await indexedDb.get<Blob>(fileName);
      if (!blob) {
        throw new Error(`fileName=${fileName} is not in the file store`);
      }
      form.append('file', blob, fileName);
    },
    deleteFile: fileName => indexedDb.del(fileName),
  };
}
