import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Text } from '../../components/ui/Text';
import type { MatchedNumber } from '../../services/generated/api';

interface MatchedNumberLabelProps {
  matchedNumber?: MatchedNumber | null;
  searchTerm: string;
}

/** Renders the number that made a result match, with `searchTerm` in bold if it is spelled the same. */
export function MatchedNumberLabel({ matchedNumber, searchTerm }: MatchedNumberLabelProps) {
  const { t } = useTranslation();
  if (!matchedNumber) {
    return null;
  }
  const { field, value } = matchedNumber;
  const matchIndex = value.toLowerCase().lastIndexOf(searchTerm.toLowerCase());
  const startIndex = matchIndex < 0 ? value.length : matchIndex;
  const endIndex = startIndex + searchTerm.length;
  return (
    <Text variant="small" color="neutral">
      {`${t(`search.numbers.${field}`)} ${value.slice(0, startIndex)}`}
      <Text variant="small" style={styles.match}>
        {value.slice(startIndex, endIndex)}
      </Text>
      {value.slice(endIndex)}
    </Text>
  );
}

const styles = StyleSheet.create({ match: { fontWeight: '700' } });
