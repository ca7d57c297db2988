import { useTranslation } from 'react-i18next';

import { Input } from './Input';
import { createStylesHook, radii, spacing } from '../../theme';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Stack';

const MAX_SEARCH_LENGTH = 100;

interface SearchInputProps {
  placeholder: string;
  value: string;
  onChangeText(text: string): void;
  autoFocus?: boolean;
}

export function SearchInput(inputProps: SearchInputProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row style={styles.box}>
      <Icon name="search-outline" />
      <Input
        role="searchbox"
        aria-label={inputProps.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        maxLength={MAX_SEARCH_LENGTH}
        style={styles.input}
        {...inputProps}
      />
      {inputProps.value ? (
        <IconButton
          variant="plain"
          icon="close-circle"
          label={t('common.clearSearch')}
          onPress={() => inputProps.onChangeText('')}
        />
      ) : null}
    </Row>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  box: {
    minHeight: 48,
    paddingLeft: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  input: { paddingLeft: spacing.md },
}));
