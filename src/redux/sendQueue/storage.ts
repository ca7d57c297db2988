import { createPersistoid, getStoredState, KEY_PREFIX } from 'redux-persist';

import { migrateVersion1, type Version1Record } from './migrateVersion1';
import { NO_UNSENT_WORK, type UnsentWork } from './unsentWork';
import type { KeyValueStorage } from '../../platform/storage';

/** A new version needs a migration in `readUnsentWork`. */
const FORMAT_VERSION = 2;

type StoredRecord = UnsentWork & { version: typeof FORMAT_VERSION };

function getKey(userId: string): string {
  return `unsentWork.${userId}`;
}

export async function readUnsentWork(storage: KeyValueStorage, userId: string): Promise<UnsentWork> {
  const record = (await getStoredState({ key: getKey(userId), storage })) as
    StoredRecord | Version1Record | undefined;
  if (!record) {
    return NO_UNSENT_WORK;
  }
  if (record.version === 1) {
    return migrateVersion1(record);
  }
  const { version, ...work } = record;
  if (version !== FORMAT_VERSION) {
    throw new Error(`stored version=${version} differs from FORMAT_VERSION=${FORMAT_VERSION}`);
  }
  return work;
}

/** Resolves to the readable work of every user who has signed in on this phone. */
export async function readAllUnsentWork(storage: KeyValueStorage): Promise<UnsentWork[]> {
  const keyPrefix = KEY_PREFIX + getKey('');
  const keys = (await storage.getAllKeys()).filter(key => key.startsWith(keyPrefix));
  return Promise.all(
    keys.map(key => readUnsentWork(storage, key.slice(keyPrefix.length)).catch(() => NO_UNSENT_WORK)),
  );
}

/** Resolves once `work` is stored and rejects otherwise, which `persistReducer` cannot report. */
export async function writeUnsentWork(
  storage: KeyValueStorage,
  userId: string,
  work: UnsentWork,
): Promise<void> {
  const persistoid = createPersistoid({
    key: getKey(userId),
    storage,
    writeFailHandler: error => {
      throw error;
    },
  });
  persistoid.update({ version: FORMAT_VERSION, ...work } satisfies StoredRecord);
  await persistoid.flush();
}
