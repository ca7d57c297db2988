import { type ColumnMatch, generatedApi, type ImportPreview, type ImportResult } from './generated/api';
import { zImportPreview, zImportResult } from './generated/zod.gen';
import type { PickedDocument } from '../platform/documentPicker';

export const MAX_IMPORT_FILE_BYTES = 5 * 1024 * 1024;
const PROCESSING_TIMEOUT_MS = 60_000;
// 64 kbit/s
const MIN_UPLOAD_BYTES_PER_MS = 8;

export interface PreviewOptions {
  sheetIndex?: number;
  matches?: ColumnMatch[];
}

interface Upload<Options> {
  document: PickedDocument;
  options: Options;
}

function buildUploadRequest(url: string, { document, options }: Upload<PreviewOptions>) {
  const body = new FormData();
  body.append('options', JSON.stringify(options));
  document.appendToForm(body);
  const uploadTimeoutMs = Math.ceil((document.sizeBytes ?? MAX_IMPORT_FILE_BYTES) / MIN_UPLOAD_BYTES_PER_MS);
  return {
    url,
    method: 'POST',
    body,
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: uploadTimeoutMs + PROCESSING_TIMEOUT_MS,
  };
}

// The generated endpoints of these routes have no multipart body.
const leadImportApi = generatedApi.injectEndpoints({
  endpoints: build => ({
    previewLeadFile: build.mutation<ImportPreview, Upload<PreviewOptions>>({
      query: upload => buildUploadRequest('/lead-imports/preview', upload),
      responseSchema: zImportPreview,
    }),
    importLeadFile: build.mutation<ImportResult, Upload<PreviewOptions & { ownerIds: string[] }>>({
      query: upload => buildUploadRequest('/lead-imports', upload),
      responseSchema: zImportResult,
      invalidatesTags: ['LeadList', 'Home', 'Dashboard'],
    }),
  }),
});

export const { useImportLeadFileMutation, usePreviewLeadFileMutation } = leadImportApi;
