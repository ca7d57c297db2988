import { create } from 'zustand';

import type { DocumentPicker, PickedDocument } from '../../../src/platform/documentPicker';

/** `resolve` is set while the Files dialog is open. */
export const useDocumentRequest = create<{ resolve: ((file: File | null) => void) | null }>(() => ({
  resolve: null,
}));

async function pickDocument(): Promise<PickedDocument | null> {
  const file = await new Promise<File | null>(resolve => useDocumentRequest.setState({ resolve }));
  useDocumentRequest.setState({ resolve: null });
  if (!file) {
    return null;
  }
  const copy = new Blob([await file.arrayBuffer()]);
  return {
    fileName: file.name,
    sizeBytes: file.size,
    appendToForm: form => form.append('file', copy, file.name),
    deleteCopy: async () => undefined,
  };
}

export const fakeDocumentPicker: DocumentPicker = { pickSpreadsheet: pickDocument, pickPdf: pickDocument };
