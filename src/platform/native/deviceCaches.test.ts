import { readDir, unlink } from '@dr.pogodin/react-native-fs';
import { NativeModules } from 'react-native';

import { deviceCaches } from './deviceCaches';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/caches',
  TemporaryDirectoryPath: '/tmp',
  readDir: jest.fn(),
  unlink: jest.fn(),
}));

const NAMES_BY_DIRECTORY = {
  '/tmp': ['owner-id.jpg'],
  '/caches': ['image_cache', 'http-cache', 'exports', 'spreadsheet', 'com.crashlytics.data'],
};

beforeEach(() => {
  NativeModules.ImageCache = { clearMemoryCache: jest.fn() };
  unlink.mockClear();
  readDir.mockImplementation(async directory =>
    NAMES_BY_DIRECTORY[directory].map(name => ({ name, path: `${directory}/${name}` })),
  );
});

test.each(['clearResponseCaches', 'clearAllCaches'])('%s clears the decoded images', async methodName => {
  await deviceCaches[methodName]();

  expect(NativeModules.ImageCache.clearMemoryCache).toHaveBeenCalledTimes(1);
});

test('deletes only the images, responses and exported files for an erasure', async () => {
  await deviceCaches.clearResponseCaches();

  expect(unlink.mock.calls.flat()).toEqual(['/caches/image_cache', '/caches/http-cache', '/caches/exports']);
});

test('deletes everything but the system’s directories for a sign-out', async () => {
  await deviceCaches.clearAllCaches();

  expect(unlink.mock.calls.flat()).toEqual([
    '/tmp/owner-id.jpg',
    '/caches/image_cache',
    '/caches/http-cache',
    '/caches/exports',
    '/caches/spreadsheet',
  ]);
});
