import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useLanguage } from '../../hooks/useLanguage';
import { useToast } from '../../hooks/useToast';
import { LANGUAGE_NAMES, LANGUAGE_PREFERENCES, type LanguagePreference } from '../../i18n/languages';
import { SelectableRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';

export function LanguageSheet({ onClose }: { onClose(): void }) {
  const { t, i18n } = useTranslation();
  const { preference, changePreference } = useLanguage();
  const showToast = useToast();

  function selectOption(option: LanguagePreference): void {
    onClose();
    // `t` is bound to the previous language.
    changePreference(option).catch(() => showToast({ type: 'error', text: i18n.t('errors.storage_failed') }));
  }

  return (
    <Sheet title={t('account.language.title')} onClose={onClose}>
      <View role="radiogroup">
        {LANGUAGE_PREFERENCES.map(option => (
          <SelectableRow
            key={option}
            title={option === 'device' ? t('account.language.device') : LANGUAGE_NAMES[option]}
            isSelected={option === preference}
            onPress={() => selectOption(option)}
          />
        ))}
      </View>
    </Sheet>
  );
}
