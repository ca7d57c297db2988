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
  openWhatsApp: phone => Linking.openURL(`whatsapp://send?phone=${phone.replace('+', '')}`),
  openMaps(destination) {
    const urlPrefix = Platform.OS === 'ios' ? 'maps://?daddr=' : 'geo:0,0?q=';
    return Linking.openURL(urlPrefix + encodeURIComponent(destination));
  },
};
