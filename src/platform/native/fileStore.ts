import {
  copyFile,
  DocumentDirectoryPath,
  exists,
  hash,
  mkdir,
  readdir,
  unlink,
} from '@dr.pogodin/react-native-fs';

import type { FileStore } from '../storage';

const STORE_DIRECTORY = `${DocumentDirectoryPath}/attachments`;

function getFilePath(fileName: string): string {
  return `${STORE_DIRECTORY}/${fileName}`;
}

function getFileUri(fileName: string): string {
  return encodeURI(`file://${getFilePath(fileName)}`);
}

export const fileStore: FileStore = {
  async importFile(sourceUri, fileName) {
    await mkdir(STORE_DIRECTORY, { NSURLIsExcludedFromBackupKey: true });
    // copyFile strips the scheme of a file URI but does not decode it.
    await copyFile(decodeURIComponent(sourceUri), getFilePath(fileName));
  },
  hashFile: sourceUri => hash(decodeURIComponent(sourceUri), 'sha256'),
  async listFileNames() {
    return (await exists(STORE_DIRECTORY)) ? readdir(STORE_DIRECTORY) : [];
  },
  getFileUri,
  async appendFileToForm(form, fileName) {
    // React Native would report a missing file as a network error, which callers retry.
    if (!(await exists(getFilePath(fileName)))) {
      throw new Error(`fileName=${fileName} does not exist in the file store`);
    }
    // Android requires a type. The server detects the real one from the bytes.
    form.append('file', { uri: getFileUri(fileName), name: fileName, type: 'application/octet-stream' });
  },
  async deleteFile(fileName) {
    if (await exists(getFilePath(fileName))) {
      await unlink(getFilePath(fileName));
    }
  },
};
