import {
  generatedApi,
  type ImportOptions,
  type ImportPreview,
  type ImportResult,
  type PreviewOptions,
} from './generated/api';
import { zImportPreview, zImportResult, zPreviewForm } from './generated/zod.gen';
import type { PickedDocument } from '../platform/documentPicker';

export const MAX_IMPORT_FILE_BYTES = Number(zPreviewForm.shape.file.maxLength);
// A busy server can take over a minute to import the largest file.
const STALL_TIMEOUT_MS = 180_000;

interface Upload<Options> {
  pickedDocument: PickedDocument;
  options: Options;
}

function buildUploadRequest(url: string, { pickedDocument, options }: Upload<PreviewOptions>) {
  const form = new FormData();
  form.append('options', JSON.stringify(options));
  pickedDocument.appendToForm(form);
  return { url, form, stallTimeoutMs: STALL_TIMEOUT_MS };
}

// The generated endpoints take a `Blob`, but React Native uploads a file from its URI.
const leadImportApi = generatedApi.injectEndpoints({
  endpoints: build => ({
    previewLeadFile: build.mutation<ImportPreview, Upload<PreviewOptions>>({
      query: upload => buildUploadRequest('/lead-imports/preview', upload),
      responseSchema: zImportPreview,
    }),
    importLeadFile: build.mutation<ImportResult, Upload<ImportOptions>>({
      query: upload => buildUploadRequest('/lead-imports', upload),
      responseSchema: zImportResult,
      invalidatesTags: ['LeadList', 'Home', 'Dashboard'],
    }),
  }),
});

export const { useImportLeadFileMutation, usePreviewLeadFileMutation } = leadImportApi;
