import { exists, unlink } from '@dr.pogodin/react-native-fs';
import { errorCodes, isErrorWithCode, keepLocalCopy, pick, types } from '@react-native-documents/picker';
import { Platform } from 'react-native';

import type { DocumentPicker } from '../documentPicker';

const ODS_TYPE =
  Platform.OS === 'ios'
    ? 'org.oasis-open.opendocument.spreadsheet'
    : 'application/vnd.oasis.opendocument.spreadsheet';
// Some Android providers label a CSV file as .xls. Excel's "Unicode Text" format is plain text.
const SPREADSHEET_TYPES = [types.xlsx, types.xls, ODS_TYPE, types.csv, types.plainText].flat();
const COPY_FILE_NAME = 'spreadsheet';

async function pickFile() {
  try {
    const [file] = await pick({ type: SPREADSHEET_TYPES });
    return file;
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}

export const documentPicker: DocumentPicker = {
  async pickSpreadsheet() {
    const file = await pickFile();
    if (!file) {
      return null;
    }
    // The preview and the import must send the same bytes, and a provider's file can change between them.
    const [copy] = await keepLocalCopy({
      files: [{ uri: file.uri, fileName: COPY_FILE_NAME }],
      destination: 'cachesDirectory',
    });
    if (copy.status === 'error') {
      throw new Error(`keepLocalCopy failed with copyError=${copy.copyError}`);
    }
    // react-native-fs strips the scheme of a file URI but does not decode it.
    const copyPath = decodeURIComponent(copy.localUri);
    return {
      fileName: file.name ?? COPY_FILE_NAME,
      sizeBytes: file.size,
      // Android requires a type. The server detects the real one from the bytes.
      appendToForm: form =>
        form.append('file', { uri: copy.localUri, name: COPY_FILE_NAME, type: 'application/octet-stream' }),
      async deleteCopy() {
        if (await exists(copyPath)) {
          await unlink(copyPath);
        }
      },
    };
  },
};
