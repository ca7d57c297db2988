import type { ApiClient } from './ApiClient';

const DEFAULT_STALL_TIMEOUT_MS = 60_000;

export interface FormUpload {
  url: string;
  form: FormData;
  /** Also limits the wait for the response. */
  stallTimeoutMs?: number;
  /** `fraction` is from 0 to 1. */
  onProgress?(fraction: number): void;
}

/** Posts the form. Only a stall aborts it, so that a large file can finish on a slow connection. */
export async function uploadForm(
  apiClient: ApiClient,
  { url, form, stallTimeoutMs = DEFAULT_STALL_TIMEOUT_MS, onProgress }: FormUpload,
): Promise<unknown> {
  const abortController = new AbortController();
  const startStallTimer = () => setTimeout(() => abortController.abort(), stallTimeoutMs);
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
  } finally {
    clearTimeout(stallTimer);
  }
}
