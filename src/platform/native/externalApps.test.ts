import { Linking, Platform } from 'react-native';

import { externalApps } from './externalApps';

const PHONE = '+919876543210';

beforeEach(() => {
  Linking.canOpenURL.mockResolvedValue(true);
  Linking.openURL.mockReset().mockResolvedValue(undefined);
});

test('opens the dialer with the phone number', async () => {
  await externalApps.openDialer(PHONE);

  expect(Linking.openURL).toHaveBeenCalledWith('tel:+919876543210');
});

test('rejects when the device has no dialer', async () => {
  Linking.canOpenURL.mockResolvedValue(false);

  await expect(externalApps.openDialer(PHONE)).rejects.toThrow('"tel" scheme');
});

test('resolves when the user cancels the iOS call confirmation', async () => {
  Linking.openURL.mockRejectedValue(new Error('Unable to open URL'));

  await expect(externalApps.openDialer(PHONE)).resolves.toBeUndefined();
});

test('opens WhatsApp with the digits of the phone number', async () => {
  await externalApps.openWhatsApp(PHONE);

  expect(Linking.openURL).toHaveBeenCalledWith('whatsapp://send?phone=919876543210');
});

test('rejects when WhatsApp is not installed', async () => {
  Linking.openURL.mockRejectedValue(new Error('No Activity found'));

  await expect(externalApps.openWhatsApp(PHONE)).rejects.toThrow('No Activity found');
});

test.each([
  ['android', 'geo:0,0?q=%2312%20A%26B%20Road'],
  ['ios', 'maps://?daddr=%2312%20A%26B%20Road'],
])('opens the %s maps app with the encoded address', async (os, expectedUrl) => {
  jest.replaceProperty(Platform, 'OS', os);

  await externalApps.openMaps('#12 A&B Road');

  expect(Linking.openURL).toHaveBeenCalledWith(expectedUrl);
});

test('opens WhatsApp with the encoded message', async () => {
  await externalApps.openWhatsApp(PHONE, 'A&B\n₹1');

  expect(Linking.openURL).toHaveBeenCalledWith('whatsapp://send?phone=919876543210&text=A%26B%0A%E2%82%B91');
});

test.each([
  ['android', 'sms:+919876543210?body=A%26B%20Motors'],
  ['ios', 'sms:+919876543210&body=A%26B%20Motors'],
])('opens the %s SMS app with the encoded message', async (os, expectedUrl) => {
  jest.replaceProperty(Platform, 'OS', os);

  await externalApps.openSms(PHONE, 'A&B Motors');

  expect(Linking.openURL).toHaveBeenCalledWith(expectedUrl);
});
