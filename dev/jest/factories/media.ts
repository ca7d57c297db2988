import { v4 as generateUuid } from 'uuid';

import type { PickedFile } from '../../../src/platform/mediaPicker';
import type { MediaDetail } from '../../../src/services/generated/api';

export function buildMedia(overrides: Partial<MediaDetail> = {}): MediaDetail {
  return {
    id: generateUuid(),
    category: 'vehicle',
    kind: 'photo',
    sizeBytes: 200_000,
    createdAt: new Date().toISOString(),
    canView: true,
    ...overrides,
  };
}

export function buildPickedVideo(overrides: Partial<PickedFile> = {}): PickedFile {
  return {
    uri: 'file:///cache/video.mp4',
    kind: 'video',
    sizeBytes: 5_000_000,
    durationSeconds: 20,
    ...overrides,
  };
}
