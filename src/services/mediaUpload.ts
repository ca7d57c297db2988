import type { ApiError } from './apiError';
import type { AppServices } from './baseApi';
import type { MediaCategory, MediaKind } from './generated/api';
import { zMediaDetail } from './generated/zod.gen';

const STALL_TIMEOUT_MS = 60_000;

/** A photo or video in the `FileStore`. Its `id` becomes the media id on the server. */
export interface Attachment {
  id: string;
  category: MediaCategory;
  kind: MediaKind;
  fileName: string;
}

interface Upload {
  attachment: Attachment;
  vehicleId: string;
  userId: string;
  ageMs: number;
  /** `fraction` is from 0 to 1. */
  onProgress(fraction: number): void;
}

/** Has no overall timeout, so a large file can finish on a slow connection. Only a stall aborts it. */
export async function uploadAttachment(
  { apiClient, platform }: AppServices,
  { attachment, vehicleId, userId, ageMs, onProgress }: Upload,
): Promise<void> {
  const form = new FormData();
  form.append('id', attachment.id);
  form.append('vehicleId', vehicleId);
  form.append('category', attachment.category);
  form.append('ageMs', String(ageMs));
  await platform.fileStore.appendFileToForm(form, attachment.fileName).catch(error => {
    throw { code: 'file_missing', message: String(error), httpStatus: null } satisfies ApiError;
  });
  apiClient.requireUser(userId);

  const abortController = new AbortController();
  const startStallTimer = () => setTimeout(() => abortController.abort(), STALL_TIMEOUT_MS);
  let stallTimer = startStallTimer();
  try {
    const response = await apiClient.sendRequest({
      method: 'POST',
      url: '/media',
      data: form,
      headers: { 'Content-Type': 'multipart/form-data' },
      timeout: 0,
      signal: abortController.signal,
      onUploadProgress: ({ progress = 0 }) => {
        onProgress(progress);
        clearTimeout(stallTimer);
        stallTimer = startStallTimer();
      },
    });
    zMediaDetail.parse(response);
  } catch (error) {
    const message = `upload made no progress for STALL_TIMEOUT_MS=${STALL_TIMEOUT_MS}`;
    const stallError: ApiError = { code: 'timeout', message, httpStatus: null };
    throw abortController.signal.aborted ? stallError : error;
  } finally {
    clearTimeout(stallTimer);
  }
}
