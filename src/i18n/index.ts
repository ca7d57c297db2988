// Hermes has no Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';

import i18n from 'i18next';
import { initReactI18next } from 'react-i18next';

import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

i18n.use(initReactI18next).init({
  resources: { en: { translation: en } },
  lng: 'en',
  initAsync: false,
  // React Native renders text literally, so HTML escaping would be visible.
  interpolation: { escapeValue: false },
});

export { i18n };
