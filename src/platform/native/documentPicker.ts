import { exists, unlink } from '@dr.pogodin/react-native-fs';
import { errorCodes, isErrorWithCode, keepLocalCopy, pick, types } from '@react-native-documents/picker';
import { Platform } from 'react-native';

import type { DocumentPicker, PickedDocument } from '../documentPicker';

const ODS_TYPE =
  Platform.OS === 'ios'
    ? 'org.oasis-open.opendocument.spreadsheet'
    : 'application/vnd.oasis.opendocument.spreadsheet';
// Some Android providers label a CSV file as .xls. Excel's "Unicode Text" format is plain text.
const SPREADSHEET_TYPES = [types.xlsx, types.xls, ODS_TYPE, types.csv, types.plainText].flat();

async function pickFile(fileTypes: string[]) {
  try {
    const [file] = await pick({ type: fileTypes });
    return file;
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}

async function pickDocument(fileTypes: string[], copyFileName: string): Promise<PickedDocument | null> {
  const file = await pickFile(fileTypes);
  if (!file) {
    return null;
  }
  // Every upload of the file must send the same bytes, and a provider's file can change between them.
  const [copy] = await keepLocalCopy({
    files: [{ uri: file.uri, fileName: copyFileName }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`keepLocalCopy failed with copyError=${copy.copyError}`);
  }
  // react-native-fs strips the scheme of a file URI but does not decode it.
  const copyPath = decodeURIComponent(copy.localUri);
  return {
    fileName: file.name ?? copyFileName,
    sizeBytes: file.size,
    // Android requires a type. The server detects the real one from the bytes.
    appendToForm: form =>
      form.append('file', { uri: copy.localUri, name: copyFileName, type: 'application/octet-stream' }),
    async deleteCopy() {
      if (await exists(copyPath)) {
        await unlink(copyPath);
      }
    },
  };
}

export const documentPicker: DocumentPicker = {
  pickSpreadsheet: () => pickDocument(SPREADSHEET_TYPES, 'spreadsheet'),
  pickPdf: () => pickDocument([types.pdf], 'document.pdf'),
};
