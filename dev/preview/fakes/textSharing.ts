import type { TextSharing } from '../../../src/platform/textSharing';
import { useDeviceState } from '../deviceState';

export const fakeTextSharing: TextSharing = {
  async shareText(text) {
    useDeviceState.setState({ externalApp: { name: 'Share', detail: text } });
  },
};
