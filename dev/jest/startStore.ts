import { v4 as generateUuid } from 'uuid';

import { FakeBackend } from './FakeBackend';
import { createTestPlatform } from './createTestPlatform';
import { TEST_USER_ID } from './factories/users';
import { flushPromises } from './flushPromises';
import { createStore } from '../../src/redux/createStore';
import { getFileNamePrefix } from '../../src/redux/sendQueue/commitChanges';
import type { StoredDraft } from '../../src/redux/sendQueue/drafts';
import { submitWrite } from '../../src/redux/sendQueue/submitWrite';
import { selectQueueItems } from '../../src/redux/sendQueue/unsentWorkSlice';
import type { QueueableWrite } from '../../src/redux/sendQueue/writeDefinitions';
import { baseApi } from '../../src/services/baseApi';
import type { Attachment } from '../../src/services/mediaUpload';

/** Starts the app's store without its screens, signed in as `userId`. */
export async function startStore({
  backend = new FakeBackend(),
  platform = createTestPlatform(),
  userId = TEST_USER_ID,
  isOnline = true,
} = {}) {
  let isKilled = false;
  // After `killProcess`, a new operation never starts and a running one never settles.
  function guardOperation<Args extends unknown[], Result>(operation: (...args: Args) => Promise<Result>) {
    const suspendIfKilled = () => (isKilled ? new Promise(() => {}) : undefined);
    return async (...args: Args) => {
      await suspendIfKilled();
      return operation(...args).finally(suspendIfKilled);
    };
  }

  await platform.tokenStorage.writeTokens(
    JSON.stringify({ userId, accessToken: userId, refreshToken: userId }),
  );
  const { keyValueStorage } = platform;
  const store = createStore({
    apiBaseUrl: 'https://api.example.com',
    httpAdapter: guardOperation(backend.adapter),
    platform: {
      ...platform,
      keyValueStorage: {
        getAllKeys: guardOperation(() => keyValueStorage.getAllKeys()),
        getItem: guardOperation(key => keyValueStorage.getItem(key)),
        setItem: guardOperation((key, value) => keyValueStorage.setItem(key, value)),
        removeItem: guardOperation(key => keyValueStorage.removeItem(key)),
      },
    },
  });

  async function setOnline(isNowOnline: boolean): Promise<void> {
    store.dispatch(isNowOnline ? baseApi.internalActions.onOnline() : baseApi.internalActions.onOffline());
    await flushPromises();
  }

  async function importPhoto(): Promise<Attachment> {
    const id = generateUuid();
    const fileName = `${getFileNamePrefix(userId)}${id}.jpg`;
    await platform.fileStore.importFile('file:///cache/photo.jpg', fileName);
    return { id, fileName, category: 'depollution', kind: 'photo' };
  }

  await setOnline(isOnline);
  return {
    store,
    backend,
    platform,
    setOnline,
    importPhoto,
    submitWrite: (write: QueueableWrite, draft?: StoredDraft) =>
      store.dispatch(submitWrite(userId, write, { draft })),
    getItems: () => selectQueueItems(store.getState()),
    /** Returns the backend and the device's storage, for the next `startStore`. */
    killProcess: () => {
      isKilled = true;
      return { backend, platform };
    },
  };
}
