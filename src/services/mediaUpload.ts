import type { ApiError } from './apiError';
import type { AppServices } from './baseApi';
import type { MediaCategory, MediaForm, MediaKind } from './generated/api';
import { zMediaDetail } from './generated/zod.gen';
import { uploadForm } from './uploadForm';

export const VEHICLE_SIDES = ['front', 'rear', 'left', 'right'] as const;
export type VehicleSide = (typeof VEHICLE_SIDES)[number];

/** A photo or video in the `FileStore`. Its `id` becomes the media id on the server. */
export interface Attachment {
  id: string;
  category: MediaCategory;
  kind: Exclude<MediaKind, 'pdf'>;
  fileName: string;
  /** Its slot on the collection checklist, or null beyond the slots. The server does not receive it. */
  side?: VehicleSide | null;
  /** Detects a file that is picked twice. Format 1 did not store it. */
  contentHash?: string;
}

interface Upload {
  attachment: Attachment;
  /** Absent for the slip of a shipment. */
  vehicleId?: string;
  userId: string;
  ageMs: number;
  /** `fraction` is from 0 to 1. */
  onProgress(fraction: number): void;
}

/** Returns the form of an upload, without its file. */
export function buildMediaForm(fields: Omit<MediaForm, 'file'>): FormData {
  const form = new FormData();
  Object.entries(fields)
    .filter(([, value]) => value !== undefined)
    .forEach(([name, value]) => form.append(name, String(value)));
  return form;
}

export async function uploadAttachment(
  { apiClient, platform }: AppServices,
  { attachment, vehicleId, userId, ageMs, onProgress }: Upload,
): Promise<void> {
  const form = buildMediaForm({ id: attachment.id, vehicleId, category: attachment.category, ageMs });
  await platform.fileStore.appendFileToForm(form, attachment.fileName).catch(error => {
    throw { code: 'file_missing', message: String(error), httpStatus: null } satisfies ApiError;
  });
  apiClient.requireUser(userId);

  zMediaDetail.parse(await uploadForm(apiClient, { url: '/media', form, onProgress }));
}
