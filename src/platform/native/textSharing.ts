import { Share } from 'react-native';

import type { TextSharing } from '../textSharing';

export const textSharing: TextSharing = {
  async shareText(text) {
    await Share.share({ message: text });
  },
};
