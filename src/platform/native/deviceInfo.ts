import { getUniqueId } from 'react-native-device-info';

import type { DeviceInfo } from '../system';

export const deviceInfo: DeviceInfo = {
  getDeviceId: () => getUniqueId(),
};
