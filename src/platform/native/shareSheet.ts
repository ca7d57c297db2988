import { CachesDirectoryPath, writeFile } from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';

import type { ShareSheet } from '../shareSheet';

export const shareSheet: ShareSheet = {
  async shareFile({ fileName, mediaType, contentBase64 }) {
    // The receiving app may read the file after `open` resolves, so the system's cache eviction deletes it.
    const filePath = `${CachesDirectoryPath}/${fileName}`;
    await writeFile(filePath, contentBase64, 'base64');
    await Share.open({ url: encodeURI(`file://${filePath}`), type: mediaType, failOnCancel: false });
  },
};
