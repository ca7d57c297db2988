import { useStyles } from './styles';
import { useSelectLanguage } from '../../components/language/useSelectLanguage';
import { Button } from '../../components/ui/Button';
import { Row } from '../../components/ui/Stack';
import { useLanguage } from '../../hooks/useLanguage';
import { LANGUAGE_NAMES, LANGUAGES } from '../../i18n/languages';

/** Renders one button for each other language, for a user who cannot read the current one. */
export function LanguageButtons() {
  const styles = useStyles();
  const { language } = useLanguage();
  const selectLanguage = useSelectLanguage();
  return (
    <Row gap="sm" style={styles.languageButtons}>
      {LANGUAGES.filter(option => option !== language).map(option => (
        <Button
          key={option}
          compact
          variant="onGradient"
          icon="globe-outline"
          label={LANGUAGE_NAMES[option]}
          style={styles.languageButton}
          onPress={() => selectLanguage(option)}
        />
      ))}
    </Row>
  );
}
