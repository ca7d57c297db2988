import type { ShareSheet } from '../../../src/platform/shareSheet';

/** Downloads the file. */
export const fakeShareSheet: ShareSheet = {
  async shareFile({ fileName, mediaType, contentBase64 }) {
    const link = document.createElement('a');
    link.href = `data:${mediaType};base64,${contentBase64}`;
    link.download = fileName;
    link.click();
  },
};
