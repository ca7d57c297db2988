import { i18n } from '../i18n';
import { type Language, LANGUAGES, type LanguagePreference, matchLanguage } from '../i18n/languages';
import type { DevicePlatform } from '../platform/PlatformContext';

export const LANGUAGE_PREFERENCE_KEY = 'languagePreference';

export async function readLanguagePreference({
  keyValueStorage,
  crashReporter,
}: DevicePlatform): Promise<LanguagePreference> {
  const storedValue = await keyValueStorage
    .getItem(LANGUAGE_PREFERENCE_KEY)
    .catch((error: Error) => crashReporter.recordError(error));
  return LANGUAGES.find(language => language === storedValue) ?? 'device';
}

/** Returns the language to which `preference` resolves, after making it the current one. */
export function applyLanguagePreference(
  { deviceLocale }: DevicePlatform,
  preference: LanguagePreference,
): Language {
  const language = preference === 'device' ? matchLanguage(deviceLocale.getLanguageTag()) : preference;
  if (language !== i18n.language) {
    // `changeLanguage` completes synchronously, because every translation is bundled.
    i18n.changeLanguage(language);
  }
  return language;
}
