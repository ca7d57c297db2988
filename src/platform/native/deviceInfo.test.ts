import { deviceInfo } from './deviceInfo';

jest.mock('react-native-device-info', () => ({
  getDeviceId: () => 'iPhone14,5',
  getUniqueId: async () => 'dd96dec43fb81c97',
}));

test('identifies the device by its unique id, not by its model', async () => {
  expect(await deviceInfo.getDeviceId()).toBe('dd96dec43fb81c97');
});
