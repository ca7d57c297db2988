import { useLanguage } from '../../hooks/useLanguage';
import { useToast } from '../../hooks/useToast';
import { i18n } from '../../i18n';
import type { LanguagePreference } from '../../i18n/languages';

/** Returns a function that changes the language, and reports a storage failure in the new language. */
export function useSelectLanguage() {
  const { changePreference } = useLanguage();
  const showToast = useToast();
  return function selectLanguage(preference: LanguagePreference): void {
    changePreference(preference).catch(() =>
      showToast({ type: 'error', text: i18n.t('errors.storage_failed') }),
    );
  };
}
