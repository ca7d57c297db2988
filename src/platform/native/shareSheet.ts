import { CachesDirectoryPath, mkdir, writeFile } from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';

import { EXPORT_DIRECTORY_NAME } from './deviceCaches';
import type { ShareSheet } from '../shareSheet';

const EXPORT_DIRECTORY = `${CachesDirectoryPath}/${EXPORT_DIRECTORY_NAME}`;

export const shareSheet: ShareSheet = {
  async shareFile({ fileName, mediaType, contentBase64 }) {
    // The receiving app may read the file after `open` resolves, so it stays until a sign-out or an erasure.
    const filePath = `${EXPORT_DIRECTORY}/${fileName}`;
    await mkdir(EXPORT_DIRECTORY);
    await writeFile(filePath, contentBase64, 'base64');
    await Share.open({ url: encodeURI(`file://${filePath}`), type: mediaType, failOnCancel: false });
  },
};
