import { writeFile } from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';

import { shareSheet } from './shareSheet';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  mkdir: jest.fn(),
  writeFile: jest.fn(),
}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

const FILE = { fileName: 'Leads.xlsx', mediaType: 'application/x-test', contentBase64: 'UEsDBA==' };

afterEach(() => jest.resetAllMocks());

test('writes the decoded content to the directory that an erasure deletes', async () => {
  await shareSheet.shareFile(FILE);

  expect(writeFile).toHaveBeenCalledWith('/cache/exports/Leads.xlsx', 'UEsDBA==', 'base64');
});

test('opens the sheet with the file and failOnCancel=false', async () => {
  await shareSheet.shareFile(FILE);

  expect(Share.open).toHaveBeenCalledWith({
    url: 'file:///cache/exports/Leads.xlsx',
    type: 'application/x-test',
    failOnCancel: false,
  });
});

test('percent-encodes a Devanagari file name in the URL', async () => {
  await shareSheet.shareFile({ ...FILE, fileName: 'मई.xlsx' });

  expect(Share.open).toHaveBeenCalledWith(
    expect.objectContaining({ url: 'file:///cache/exports/%E0%A4%AE%E0%A4%88.xlsx' }),
  );
});

test('rejects without opening the sheet when the file cannot be written', async () => {
  jest.mocked(writeFile).mockRejectedValue(new Error('ENOSPC'));

  await expect(shareSheet.shareFile(FILE)).rejects.toThrow('ENOSPC');
  expect(Share.open).not.toHaveBeenCalled();
});
