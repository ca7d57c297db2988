import { Share } from 'react-native';

import { textSharing } from './textSharing';

test('opens the share sheet with the text', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });

  await textSharing.shareText('KQWD-HTBN-XRFM');

  expect(share).toHaveBeenCalledWith({ message: 'KQWD-HTBN-XRFM' });
});
