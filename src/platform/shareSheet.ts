export interface SharedFile {
  /** Has an extension and no directory. */
  fileName: string;
  mediaType: string;
  contentBase64: string;
}

export interface ShareSheet {
  /** Also resolves when the user dismisses the sheet. */
  shareFile(file: SharedFile): Promise<void>;
}
