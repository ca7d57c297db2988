export type MediaSource = 'photoCamera' | 'videoCamera' | 'gallery';

export interface PickOptions {
  source: MediaSource;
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
}
