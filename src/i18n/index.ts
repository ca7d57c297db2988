// Hermes has no Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';

import i18n, { type ResourceLanguage } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { en } from './en';
import { hi } from './hi';
import { DEFAULT_LANGUAGE, type Language } from './languages';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const resources: Record<Language, ResourceLanguage> = { en: { translation: en }, hi: { translation: hi } };

i18n.use(initReactI18next).init({
  resources,
  lng: DEFAULT_LANGUAGE,
  fallbackLng: DEFAULT_LANGUAGE,
  initAsync: false,
  // React Native renders text literally, so HTML escaping would be visible.
  interpolation: { escapeValue: false },
});

/** Calls the listener after each language change, and returns the function that unsubscribes. */
export function subscribeToLanguageChange(listener: () => void): () => void {
  i18n.on('languageChanged', listener);
  return () => i18n.off('languageChanged', listener);
}

export { i18n };
