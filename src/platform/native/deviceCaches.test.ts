import { readDir, unlink } from '@dr.pogodin/react-native-fs';

import { deviceCaches } from './deviceCaches';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/caches',
  TemporaryDirectoryPath: '/tmp',
  readDir: jest.fn(),
  unlink: jest.fn(),
}));

const NAMES_BY_DIRECTORY = {
  '/tmp': ['owner-id.jpg'],
  '/caches': ['image_cache', 'http-cache', 'register.xlsx', 'com.crashlytics.data'],
};

beforeEach(() => {
  unlink.mockClear();
  readDir.mockImplementation(async directory =>
    NAMES_BY_DIRECTORY[directory].map(name => ({ name, path: `${directory}/${name}` })),
  );
});

test('deletes only the image and HTTP caches for an erasure', async () => {
  await deviceCaches.clearResponseCaches();

  expect(unlink.mock.calls.flat()).toEqual(['/caches/image_cache', '/caches/http-cache']);
});

test('deletes everything but the system’s directories for a sign-out', async () => {
  await deviceCaches.clearAllCaches();

  expect(unlink.mock.calls.flat()).toEqual([
    '/tmp/owner-id.jpg',
    '/caches/image_cache',
    '/caches/http-cache',
    '/caches/register.xlsx',
  ]);
});
