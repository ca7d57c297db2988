import { CachesDirectoryPath, readDir, TemporaryDirectoryPath, unlink } from '@dr.pogodin/react-native-fs';

import type { DeviceCaches } from '../deviceCaches';

// Fresco's and OkHttp's directories. On iOS, AppDelegate.swift keeps responses off the disk.
const RESPONSE_CACHE_NAMES = ['image_cache', 'http-cache'];
// iOS and Crashlytics keep open databases in directories that are named after a bundle id.
const SYSTEM_NAME_PREFIX = 'com.';

/** Deletes the files and subdirectories of `directory` whose name satisfies `shouldDelete`. */
export async function deleteEntries(
  directory: string,
  shouldDelete: (name: string) => boolean,
): Promise<void> {
  const entries = await readDir(directory);
  await Promise.all(entries.filter(({ name }) => shouldDelete(name)).map(({ path }) => unlink(path)));
}

export const deviceCaches: DeviceCaches = {
  clearResponseCaches: () => deleteEntries(CachesDirectoryPath, name => RESPONSE_CACHE_NAMES.includes(name)),
  async clearAllCaches() {
    // On Android, both paths are the same directory.
    for (const directory of new Set([TemporaryDirectoryPath, CachesDirectoryPath])) {
      await deleteEntries(directory, name => !name.startsWith(SYSTEM_NAME_PREFIX));
    }
  },
};
