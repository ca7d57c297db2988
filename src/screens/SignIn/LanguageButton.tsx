import { useState } from 'react';

import { useStyles } from './styles';
import { LanguageSheet } from '../../components/language/LanguageSheet';
import { Button } from '../../components/ui/Button';
import { useLanguage } from '../../hooks/useLanguage';
import { LANGUAGE_NAMES, LANGUAGES } from '../../i18n/languages';
import { joinDetails } from '../../utils/formatting';

/** Names the other languages, for a user who cannot read the current one. */
export function LanguageButton() {
  const styles = useStyles();
  const { language } = useLanguage();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const otherNames = LANGUAGES.filter(option => option !== language).map(option => LANGUAGE_NAMES[option]);
  return (
    <>
      <Button
        compact
        variant="onGradient"
        icon="globe-outline"
        label={joinDetails(...otherNames)}
        style={styles.languageButton}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <LanguageSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
