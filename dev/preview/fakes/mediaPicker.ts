import type { MediaPicker, PickedFile } from '../../../src/platform/mediaPicker';
import { useDeviceState } from '../deviceState';

async function readPhoto(file: Blob, maxEdgePixels: number): Promise<PickedFile> {
  const bitmap = await createImageBitmap(file);
  const scale = Math.min(1, maxEdgePixels / Math.max(bitmap.width, bitmap.height));
  const canvas = new OffscreenCanvas(bitmap.width * scale, bitmap.height * scale);
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  const photo = await canvas.convertToBlob({ type: 'image/jpeg' });
  return { uri: URL.createObjectURL(photo), kind: 'photo', sizeBytes: photo.size, durationSeconds: 0 };
}

function readVideo(file: Blob): Promise<PickedFile> {
  return new Promise((resolve, reject) => {
    const video = document.createElement('video');
    video.onloadedmetadata = () =>
      resolve({ uri: video.src, kind: 'video', sizeBytes: file.size, durationSeconds: video.duration });
    video.onerror = reject;
    video.src = URL.createObjectURL(file);
  });
}

export const fakeMediaPicker: MediaPicker = {
  recoverCapture: async () => null,
  deleteTemporaryFiles: async () => undefined,
  pickMedia: async ({ source, maxPhotoEdgePixels }) => {
    const blobs = await new Promise<Blob[]>(resolve =>
      useDeviceState.setState({ mediaRequest: { source, resolve } }),
    );
    try {
      const files = blobs.map(blob =>
        blob.type.startsWith('video/') ? readVideo(blob) : readPhoto(blob, maxPhotoEdgePixels),
      );
      return { files: await Promise.all(files) };
    } catch {
      return { failure: 'unknown' };
    } finally {
      useDeviceState.setState({ mediaRequest: null });
    }
  },
};
