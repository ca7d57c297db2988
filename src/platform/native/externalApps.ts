import { Linking, Platform } from 'react-native';

import type { ExternalApps } from '../system';

export const externalApps: ExternalApps = {
  async openDialer(phone) {
    const url = `tel:${phone}`;
    if (!(await Linking.canOpenURL(url))) {
      throw new Error('no installed app handles the "tel" scheme');
    }
    // iOS rejects when the user cancels its call confirmation.
    await Linking.openURL(url).catch(() => undefined);
  },
  openWhatsApp(phone, text) {
    const textParameter = text ? `&text=${encodeURIComponent(text)}` : '';
    return Linking.openURL(`whatsapp://send?phone=${phone.replace('+', '')}${textParameter}`);
  },
  openSms(phone, text) {
    const separator = Platform.OS === 'ios' ? '&' : '?';
    const bodyParameter = text ? `${separator}body=${encodeURIComponent(text)}` : '';
    return Linking.openURL(`sms:${phone}${bodyParameter}`);
  },
  openMaps(destination) {
    const urlPrefix = Platform.OS === 'ios' ? 'maps://?daddr=' : 'geo:0,0?q=';
    return Linking.openURL(urlPrefix + encodeURIComponent(destination));
  },
};
