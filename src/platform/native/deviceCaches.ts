import { CachesDirectoryPath, readDir, TemporaryDirectoryPath, unlink } from '@dr.pogodin/react-native-fs';
import { NativeModules } from 'react-native';

import type { DeviceCaches } from '../deviceCaches';

export const EXPORT_DIRECTORY_NAME = 'exports';
// The first two are Fresco's and OkHttp's directories. On iOS, AppDelegate.swift keeps responses off the disk.
const RESPONSE_CACHE_NAMES = ['image_cache', 'http-cache', EXPORT_DIRECTORY_NAME];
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

/** `ImageCacheModule.kt` and `ImageCache.m` implement this module. */
function clearDecodedImages(): void {
  NativeModules.ImageCache.clearMemoryCache();
}

export const deviceCaches: DeviceCaches = {
  async clearResponseCaches() {
    clearDecodedImages();
    await deleteEntries(CachesDirectoryPath, name => RESPONSE_CACHE_NAMES.includes(name));
  },
  async clearAllCaches() {
    clearDecodedImages();
    // On Android, both paths are the same directory.
    for (const directory of new Set([TemporaryDirectoryPath, CachesDirectoryPath])) {
      await deleteEntries(directory, name => !name.startsWith(SYSTEM_NAME_PREFIX));
    }
  },
};
