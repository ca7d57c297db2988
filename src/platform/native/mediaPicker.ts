import { readDir, TemporaryDirectoryPath } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import {
  type Asset,
  type CameraOptions,
  type ErrorCode,
  type ImagePickerResponse,
  launchCamera,
  launchImageLibrary,
} from 'react-native-image-picker';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';

import { deleteEntries } from './deviceCaches';
import type { MediaPicker, PickedFile, PickFailure, PickOptions } from '../mediaPicker';

const FAILURES: Record<ErrorCode, PickFailure> = {
  camera_unavailable: 'cameraUnavailable',
  permission: 'permissionDenied',
  others: 'unknown',
};

// Below this quality, the small print of an RC photographed at dusk loses the difference between 8 and B.
// Any quality below 1 also re-encodes a photo that needs no resizing, and a HEIC photo as JPEG.
const PHOTO_QUALITY = 0.5;

const ANDROID_FILE_PATTERN = /^rn_image_picker_lib_temp_/;
// On iOS the picker's files have no prefix, and nothing else writes media to the temporary directory.
const IOS_FILE_PATTERN = /\.(gif|heic|jpe?g|m4v|mov|mp4|png)$/i;
const VIDEO_FILE_PATTERN = /\.(mov|mp4)$/i;

function isPickerFile(fileName: string): boolean {
  return (Platform.OS === 'ios' ? IOS_FILE_PATTERN : ANDROID_FILE_PATTERN).test(fileName);
}

function launchPicker({
  source,
  maxFileBytes,
  maxPhotoEdgePixels,
  maxVideoSeconds,
}: PickOptions): Promise<ImagePickerResponse> {
  const photoOptions = {
    maxWidth: maxPhotoEdgePixels,
    maxHeight: maxPhotoEdgePixels,
    quality: PHOTO_QUALITY,
  } as const;
  switch (source) {
    case 'photoCamera':
      return launchCamera({ mediaType: 'photo', ...photoOptions });
    case 'videoCamera':
      return launchCamera({
        mediaType: 'video',
        durationLimit: maxVideoSeconds,
        // Android's only other quality records 3GP, which the server rejects.
        videoQuality: Platform.OS === 'ios' ? 'medium' : 'high',
        // The library's patch adds this option on Android.
        sizeLimit: maxFileBytes,
      } as CameraOptions);
    case 'gallery':
      return launchImageLibrary({
        mediaType: 'mixed',
        selectionLimit: 0,
        assetRepresentationMode: 'compatible',
        ...photoOptions,
      });
  }
}

// On iOS the picker opens a black viewfinder when access is denied. Android's camera app needs no permission.
async function isCameraBlocked(): Promise<boolean> {
  return Platform.OS === 'ios' && (await request(PERMISSIONS.IOS.CAMERA)) === RESULTS.BLOCKED;
}

function parseAsset({ uri, type, fileSize, duration }: Asset): PickedFile | null {
  // iOS returns an empty file for a photo that it could not download from iCloud.
  if (!uri || !fileSize) {
    return null;
  }
  const kind = type?.startsWith('video/') ? 'video' : 'photo';
  return { uri, kind, sizeBytes: fileSize, durationSeconds: duration ?? 0 };
}

export const mediaPicker: MediaPicker = {
  async pickMedia(options) {
    if (options.source !== 'gallery' && (await isCameraBlocked())) {
      return { failure: 'permissionDenied' };
    }
    const { errorCode, assets = [] } = await launchPicker(options);
    if (errorCode) {
      return { failure: FAILURES[errorCode] };
    }
    const files = assets.map(parseAsset);
    return files.every(file => file !== null) ? { files } : { failure: 'unknown' };
  },
  async recoverCapture(kind) {
    // A cancelled capture leaves an empty file, and an interrupted resize leaves a smaller second file.
    const [file] = (await readDir(TemporaryDirectoryPath))
      .filter(({ name, size }) => isPickerFile(name) && size > 0)
      .filter(({ name }) => VIDEO_FILE_PATTERN.test(name) === (kind === 'video'))
      .sort((first, second) => second.size - first.size);
    if (!file) {
      return null;
    }
    // The duration is unknown, but the camera has applied its limit.
    return { uri: encodeURI(`file://${file.path}`), kind, sizeBytes: file.size, durationSeconds: 0 };
  },
  deleteTemporaryFiles: () => deleteEntries(TemporaryDirectoryPath, isPickerFile),
};
