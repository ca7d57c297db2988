export interface PickedDocument {
  fileName: string;
  /** null when the document's provider does not report it. */
  sizeBytes: number | null;
  /** Adds the content, as it was when picked, to `form` as the part named "file". */
  appendToForm(form: FormData): void;
  /** Deletes the app's temporary copy. The user's own file remains. */
  deleteCopy(): Promise<void>;
}

export interface DocumentPicker {
  /** Resolves to null when the user cancels. */
  pickSpreadsheet(): Promise<PickedDocument | null>;
  /** Resolves to null when the user cancels. */
  pickPdf(): Promise<PickedDocument | null>;
}
