import { copyFile, exists, hash, mkdir, readdir, unlink } from '@dr.pogodin/react-native-fs';

import { fileStore } from './fileStore';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/app data',
  copyFile: jest.fn(),
  exists: jest.fn(),
  hash: jest.fn(),
  mkdir: jest.fn(),
  readdir: jest.fn(),
  unlink: jest.fn(),
}));

beforeEach(() => {
  jest.resetAllMocks();
  exists.mockResolvedValue(true);
});

test('copies an imported file from its decoded URI into the documents directory', async () => {
  await fileStore.importFile('file:///tmp/Yard%20video.mov', 'a.mp4');

  expect(copyFile).toHaveBeenCalledWith('file:///tmp/Yard video.mov', '/app data/attachments/a.mp4');
});

test('excludes its directory from iOS backups', async () => {
  await fileStore.importFile('file:///tmp/1.jpg', 'a.jpg');

  expect(mkdir).toHaveBeenCalledWith('/app data/attachments', { NSURLIsExcludedFromBackupKey: true });
});

test('rejects an import when the copy fails', async () => {
  copyFile.mockRejectedValue(new Error('ENOSPC'));

  await expect(fileStore.importFile('file:///tmp/1.jpg', 'a.jpg')).rejects.toThrow('ENOSPC');
});

test('hashes a picked file at its decoded URI', async () => {
  await fileStore.hashFile('file:///tmp/Yard%20photo.jpg');

  expect(hash).toHaveBeenCalledWith('file:///tmp/Yard photo.jpg', 'sha256');
});

test('returns an encoded file URI', () => {
  expect(fileStore.getFileUri('a.jpg')).toBe('file:///app%20data/attachments/a.jpg');
});

test('appends a file part with a URI, a name and a type', async () => {
  const form = { append: jest.fn() };

  await fileStore.appendFileToForm(form, 'a.jpg');

  expect(form.append).toHaveBeenCalledWith('file', {
    uri: 'file:///app%20data/attachments/a.jpg',
    name: 'a.jpg',
    type: 'application/octet-stream',
  });
});

test('rejects appending a missing file', async () => {
  exists.mockResolvedValue(false);

  await expect(fileStore.appendFileToForm(new FormData(), 'a.jpg')).rejects.toThrow('fileName=a.jpg');
});

test('deletes an existing file', async () => {
  await fileStore.deleteFile('a.jpg');

  expect(unlink).toHaveBeenCalledWith('/app data/attachments/a.jpg');
});

test('resolves when deleting a missing file', async () => {
  exists.mockResolvedValue(false);
  unlink.mockRejectedValue(new Error('ENOENT'));

  await expect(fileStore.deleteFile('a.jpg')).resolves.toBeUndefined();
});

test('lists the names of its files', async () => {
  readdir.mockResolvedValue(['a.jpg']);

  expect(await fileStore.listFileNames()).toEqual(['a.jpg']);
  expect(readdir).toHaveBeenCalledWith('/app data/attachments');
});

test('lists no files before its directory exists', async () => {
  exists.mockResolvedValue(false);

  expect(await fileStore.listFileNames()).toEqual([]);
});
