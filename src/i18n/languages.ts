/** Each name is in its own language, so that a user can find theirs from any other. */
export const LANGUAGE_NAMES = { en: 'English', hi: 'हिन्दी' } as const;

export type Language = keyof typeof LANGUAGE_NAMES;
export type LanguagePreference = Language | 'device';

export const DEFAULT_LANGUAGE: Language = 'en';
export const LANGUAGES = Object.keys(LANGUAGE_NAMES) as Language[];
export const LANGUAGE_PREFERENCES: LanguagePreference[] = ['device', ...LANGUAGES];

/** Returns the language of a BCP 47 `languageTag` such as "hi-IN", or the default if it has no translation. */
export function matchLanguage(languageTag: string): Language {
  const [primarySubtag] = languageTag.split('-');
  return LANGUAGES.find(language => language === primarySubtag) ?? DEFAULT_LANGUAGE;
}
