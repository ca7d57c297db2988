import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { request } from 'react-native-permissions';

import { mediaPicker } from './mediaPicker';

jest.mock('react-native-image-picker', () => ({ launchCamera: jest.fn(), launchImageLibrary: jest.fn() }));
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));

function pickMedia(source) {
  return mediaPicker.pickMedia({ source, maxPhotoEdgePixels: 1600, maxVideoSeconds: 60 });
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
    quality: 0.8,
  });
});

test.each([
  ['android', 'high'],
  ['ios', 'medium'],
])('records a time-limited video on %s at %s quality', async (os, videoQuality) => {
  jest.replaceProperty(Platform, 'OS', os);

  await pickMedia('videoCamera');

  expect(launchCamera).toHaveBeenCalledWith({ mediaType: 'video', durationLimit: 60, videoQuality });
});

test('requests resized, compatible representations from the gallery', async () => {
  await pickMedia('gallery');

  expect(launchImageLibrary).toHaveBeenCalledWith({
    mediaType: 'mixed',
    selectionLimit: 0,
    assetRepresentationMode: 'compatible',
    maxWidth: 1600,
    maxHeight: 1600,
    quality: 0.8,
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
