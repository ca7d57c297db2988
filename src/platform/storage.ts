/** Encrypted storage for the signed-in user's serialized tokens. */
export interface TokenStorage {
  readTokens(): Promise<string | null>;
  writeTokens(serializedTokens: string): Promise<void>;
  deleteTokens(): Promise<void>;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<string[]>;
}

/** Files that the app owns. They are addressed by name, because an app update can move their directory. */
export interface FileStore {
  importFile(sourceUri: string, fileName: string): Promise<void>;
  /** Resolves to a digest of the content of a file that is about to be imported. */
  hashFile(sourceUri: string): Promise<string>;
  listFileNames(): Promise<string[]>;
  getFileUri(fileName: string): string;
  /** Adds the file to `form` as the part named "file". Rejects if the file does not exist. */
  appendFileToForm(form: FormData, fileName: string): Promise<void>;
  /** Resolves if the file does not exist. */
  deleteFile(fileName: string): Promise<void>;
}
