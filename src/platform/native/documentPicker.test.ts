import { exists, unlink } from '@dr.pogodin/react-native-fs';
import { type DocumentPickerResponse, keepLocalCopy, pick } from '@react-native-documents/picker';

import { documentPicker } from './documentPicker';

jest.mock('@dr.pogodin/react-native-fs', () => ({ exists: jest.fn(), unlink: jest.fn() }));
jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error: object) => 'code' in error,
  types: { xlsx: 'xlsx', xls: 'xls', csv: ['csv', 'comma-separated-values'], plainText: 'text', pdf: 'pdf' },
}));

const PICKED_FILE = {
  uri: 'content://downloads/1',
  name: 'ग्राहक.xlsx',
  size: 2048,
} as DocumentPickerResponse;
const COPY_URI = 'file:///app%20cache/spreadsheet';

beforeEach(() => {
  jest.resetAllMocks();
  jest.mocked(pick).mockResolvedValue([PICKED_FILE]);
  jest
    .mocked(keepLocalCopy)
    .mockResolvedValue([{ status: 'success', sourceUri: PICKED_FILE.uri, localUri: COPY_URI }]);
});

test('offers workbooks and text files', async () => {
  await documentPicker.pickSpreadsheet();

  expect(pick).toHaveBeenCalledWith({
    type: ['xlsx', 'xls', 'org.oasis-open.opendocument.spreadsheet', 'csv', 'comma-separated-values', 'text'],
  });
});

test('offers only PDFs for a PDF', async () => {
  await documentPicker.pickPdf();

  expect(pick).toHaveBeenCalledWith({ type: ['pdf'] });
});

test('reports the name and size of the picked file', async () => {
  expect(await documentPicker.pickSpreadsheet()).toMatchObject({ fileName: 'ग्राहक.xlsx', sizeBytes: 2048 });
});

test('uploads the local copy', async () => {
  const form = new FormData();
  const append = jest.spyOn(form, 'append');

  (await documentPicker.pickSpreadsheet())?.appendToForm(form);

  expect(append).toHaveBeenCalledWith('file', {
    uri: COPY_URI,
    name: 'spreadsheet',
    type: 'application/octet-stream',
  });
});

test('deletes the local copy by its decoded path', async () => {
  jest.mocked(exists).mockResolvedValue(true);

  await (await documentPicker.pickSpreadsheet())?.deleteCopy();

  expect(unlink).toHaveBeenCalledWith('file:///app cache/spreadsheet');
});

test('resolves to null when the user cancels', async () => {
  jest.mocked(pick).mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await documentPicker.pickSpreadsheet()).toBeNull();
});

test('rejects when the picker fails', async () => {
  jest.mocked(pick).mockRejectedValue({ code: 'UNABLE_TO_OPEN_FILE_TYPE' });

  await expect(documentPicker.pickSpreadsheet()).rejects.toEqual({ code: 'UNABLE_TO_OPEN_FILE_TYPE' });
});

test('rejects when the file cannot be copied', async () => {
  jest
    .mocked(keepLocalCopy)
    .mockResolvedValue([{ status: 'error', sourceUri: PICKED_FILE.uri, copyError: 'ENOSPC' }]);

  await expect(documentPicker.pickSpreadsheet()).rejects.toThrow('ENOSPC');
});
