import { Platform } from 'react-native';
import {
  type Asset,
  type ErrorCode,
  type ImagePickerResponse,
  launchCamera,
  launchImageLibrary,
} from 'react-native-image-picker';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';

import type { MediaPicker, PickedFile, PickFailure, PickOptions } from '../mediaPicker';

const FAILURES: Record<ErrorCode, PickFailure> = {
  camera_unavailable: 'cameraUnavailable',
  permission: 'permissionDenied',
  others: 'unknown',
};

function launchPicker({
  source,
  maxPhotoEdgePixels,
  maxVideoSeconds,
}: PickOptions): Promise<ImagePickerResponse> {
  // A quality below 1 also re-encodes a HEIC photo as JPEG when it needs no resizing.
  const photoOptions = { maxWidth: maxPhotoEdgePixels, maxHeight: maxPhotoEdgePixels, quality: 0.8 } as const;
  switch (source) {
    case 'photoCamera':
      return launchCamera({ mediaType: 'photo', ...photoOptions });
    case 'videoCamera':
      return launchCamera({
        mediaType: 'video',
        durationLimit: maxVideoSeconds,
        // Android's only other quality records 3GP, which the server rejects.
        videoQuality: Platform.OS === 'ios' ? 'medium' : 'high',
      });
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
};
