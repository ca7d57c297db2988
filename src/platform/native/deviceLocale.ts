import type { DeviceLocale } from '../system';

export const deviceLocale: DeviceLocale = {
  // Hermes's default locale is the one that the system chose among those that the native project declares.
  getLanguageTag: () => new Intl.DateTimeFormat().resolvedOptions().locale,
};
