import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useSelectLanguage } from './useSelectLanguage';
import { useLanguage } from '../../hooks/useLanguage';
import { LANGUAGE_NAMES, LANGUAGE_PREFERENCES, type LanguagePreference } from '../../i18n/languages';
import { SelectableRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';

export function LanguageSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const { preference } = useLanguage();
  const selectLanguage = useSelectLanguage();

  function selectOption(option: LanguagePreference): void {
    onClose();
    selectLanguage(option);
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
