import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LanguageSheet } from '../../components/language/LanguageSheet';
import { MenuRow } from '../../components/ui/ListRow';
import { Text } from '../../components/ui/Text';
import { useLanguage } from '../../hooks/useLanguage';
import { LANGUAGE_NAMES } from '../../i18n/languages';

export function LanguageRow() {
  const { t } = useTranslation();
  const { language } = useLanguage();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <MenuRow
        icon="globe-outline"
        title={t('account.language.title')}
        trailing={
          <Text variant="small" color="neutral">
            {LANGUAGE_NAMES[language]}
          </Text>
        }
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <LanguageSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
