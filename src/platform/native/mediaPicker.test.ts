import { readDir, unlink } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { request } from 'react-native-permissions';

import { mediaPicker } from './mediaPicker';

jest.mock('react-native-image-picker', () => ({ launchCamera: jest.fn(), launchImageLibrary: jest.fn() }));
jest.mock('@dr.pogodin/react-native-fs', () => ({ readDir: jest.fn(), unlink: jest.fn() }));
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));

function pickMedia(source) {
  return mediaPicker.pickMedia({ source, maxFileBytes: 5000, maxPhotoEdgePixels: 1600, maxVideoSeconds: 60 });
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'ios');
  request.mockResolvedValue('granted');
  launchCamera.mockResolvedValue({ didCancel: true });
  launchImageLibrary.mockResolvedValue({ didCancel: true });
});

test('limits the edges of a camera photo', async () => {
  await pickMedia('photoCamera');

  expect(launchCamera).toHaveBeenCalledWith({
    mediaType: 'photo',
    maxWidth: 1600,
    maxHeight: 1600,
    quality: 0.5,
  });
});

test.each([
  ['android', 'high'],
  ['ios', 'medium'],
])('records a video of limited time and size on %s at %s quality', async (os, videoQuality) => {
  jest.replaceProperty(Platform, 'OS', os);

  await pickMedia('videoCamera');

  expect(launchCamera).toHaveBeenCalledWith({
    mediaType: 'video',
    durationLimit: 60,
    sizeLimit: 5000,
    videoQuality,
  });
});

test('requests resized, compatible representations from the gallery', async () => {
  await pickMedia('gallery');

  expect(launchImageLibrary).toHaveBeenCalledWith({
    mediaType: 'mixed',
    selectionLimit: 0,
    assetRepresentationMode: 'compatible',
    maxWidth: 1600,
    maxHeight: 1600,
    quality: 0.5,
  });
});

test('returns the kind, size and duration of each asset', async () => {
  launchImageLibrary.mockResolvedValue({
    assets: [
      { uri: 'file:///a.heic', type: 'image/heic', fileSize: 300 },
      { uri: 'file:///b.mov', type: 'video/quicktime', fileSize: 900, duration: 61.2 },
    ],
  });

  expect(await pickMedia('gallery')).toEqual({
    files: [
      { uri: 'file:///a.heic', kind: 'photo', sizeBytes: 300, durationSeconds: 0 },
      { uri: 'file:///b.mov', kind: 'video', sizeBytes: 900, durationSeconds: 61.2 },
    ],
  });
});

test('returns no files when the user cancels', async () => {
  expect(await pickMedia('photoCamera')).toEqual({ files: [] });
});

test('fails when an asset is empty', async () => {
  launchImageLibrary.mockResolvedValue({ assets: [{ uri: 'file:///a.jpg', type: 'image/jpg' }] });

  expect(await pickMedia('gallery')).toEqual({ failure: 'unknown' });
});

test.each([
  ['camera_unavailable', 'cameraUnavailable'],
  ['permission', 'permissionDenied'],
  ['others', 'unknown'],
])('maps error code %s to %s', async (errorCode, failure) => {
  launchCamera.mockResolvedValue({ errorCode });

  expect(await pickMedia('photoCamera')).toEqual({ failure });
});

test('fails without opening the camera when iOS blocks it', async () => {
  request.mockResolvedValue('blocked');

  expect(await pickMedia('videoCamera')).toEqual({ failure: 'permissionDenied' });
  expect(launchCamera).not.toHaveBeenCalled();
});

test.each([
  ['gallery', 'ios'],
  ['photoCamera', 'android'],
])('requests no permission for source %s on %s', async (source, os) => {
  jest.replaceProperty(Platform, 'OS', os);

  await pickMedia(source);

  expect(request).not.toHaveBeenCalled();
});

function mockTemporaryFiles(sizesByName) {
  readDir.mockResolvedValue(
    Object.entries(sizesByName).map(([name, size]) => ({ name, size, path: `/cache/${name}` })),
  );
}

test.each([
  ['android', 'rn_image_picker_lib_temp_1.jpg'],
  ['ios', '6F1C.MOV'],
])('deletes only the picker’s files on %s', async (os, fileName) => {
  jest.replaceProperty(Platform, 'OS', os);
  mockTemporaryFiles({ [fileName]: 10, 'report.xlsx': 10 });

  await mediaPicker.deleteTemporaryFiles();

  expect(unlink.mock.calls).toEqual([[`/cache/${fileName}`]]);
});

test('recovers the camera’s original photo, and not a partial copy or a video', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  mockTemporaryFiles({
    'rn_image_picker_lib_temp_1.jpg': 10,
    'rn_image_picker_lib_temp_2.jpg': 900,
    'rn_image_picker_lib_temp_3.mp4': 9000,
  });

  expect(await mediaPicker.recoverCapture('photo')).toMatchObject({
    uri: 'file:///cache/rn_image_picker_lib_temp_2.jpg',
    sizeBytes: 900,
  });
});

test('recovers nothing from a cancelled capture', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  mockTemporaryFiles({ 'rn_image_picker_lib_temp_1.jpg': 0 });

  expect(await mediaPicker.recoverCapture('photo')).toBeNull();
});
