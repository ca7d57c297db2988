export type MediaSource = 'photoCamera' | 'videoCamera' | 'gallery';

export interface PickOptions {
  source: MediaSource;
  maxFileBytes: number;
  maxPhotoEdgePixels: number;
  maxVideoSeconds: number;
}

export interface PickedFile {
  /** A temporary file that the system may delete at any time. */
  uri: string;
  kind: 'photo' | 'video';
  sizeBytes: number;
  /** 0 for a photo. */
  durationSeconds: number;
}

export type PickFailure = 'permissionDenied' | 'cameraUnavailable' | 'unknown';

/** A cancelled pick succeeds with no files. */
export type PickResult = { files: PickedFile[] } | { failure: PickFailure };

export interface MediaPicker {
  pickMedia(options: PickOptions): Promise<PickResult>;
  /** Resolves to the file, not resized, that the camera wrote for a process that was killed, or to null. */
  recoverCapture(kind: PickedFile['kind']): Promise<PickedFile | null>;
  /** Deletes every copy that the picker has made, and no gallery original. Call it only between picks. */
  deleteTemporaryFiles(): Promise<void>;
}
