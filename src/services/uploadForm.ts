import type { ApiClient } from './ApiClient';
import type { ApiError } from './apiError';

const STALL_TIMEOUT_MS = 60_000;

export interface FormUpload {
  url: string;
  form: FormData;
  /** `fraction` is from 0 to 1. */
  onProgress?(fraction: number): void;
}

/** Has no overall timeout, so a large file can finish on a slow connection. Only a stall aborts it. */
export async function uploadForm(
  apiClient: ApiClient,
  { url, form, onProgress }: FormUpload,
): Promise<unknown> {
  const abortController = new AbortController();
  const startStallTimer = () => setTimeout(() => abortController.abort(), STALL_TIMEOUT_MS);
  let stallTimer = startStallTimer();
  try {
    return await apiClient.sendRequest({
      method: 'POST',
      url,
      data: form,
      headers: { 'Content-Type': 'multipart/form-data' },
      timeout: 0,
      signal: abortController.signal,
      onUploadProgress: ({ progress = 0 }) => {
        onProgress?.(progress);
        clearTimeout(stallTimer);
        stallTimer = startStallTimer();
      },
    });
  } catch (error) {
    const message = `upload made no progress for STALL_TIMEOUT_MS=${STALL_TIMEOUT_MS}`;
    const stallError: ApiError = { code: 'timeout', message, httpStatus: null };
    throw abortController.signal.aborted ? stallError : error;
  } finally {
    clearTimeout(stallTimer);
  }
}
