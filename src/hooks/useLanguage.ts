import { createContext } from 'react';

import type { Language, LanguagePreference } from '../i18n/languages';
import { useRequiredContext } from '../utils/useRequiredContext';

interface LanguageSetting {
  /** The language on screen, to which `preference` resolves. */
  language: Language;
  preference: LanguagePreference;
  /** Applies `preference` at once. Rejects if it could not be stored. */
  changePreference(preference: LanguagePreference): Promise<void>;
}

export const LanguageContext = createContext<LanguageSetting | null>(null);

export function useLanguage(): LanguageSetting {
  return useRequiredContext(LanguageContext, 'LanguageContext');
}
