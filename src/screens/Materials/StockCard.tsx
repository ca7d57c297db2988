import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BarList } from '../../components/charts/BarList';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { SplitRow } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import type { MaterialSummary } from '../../services/generated/api';
import { spacing } from '../../theme';
import { formatGrams } from '../../utils/grams';

const MAX_BAR_COUNT = 5;

/** Renders the materials with the largest closing stock. */
export function StockCard({ summary: { materials, range } }: { summary: MaterialSummary }) {
  const { t } = useTranslation();
  const dates = useDateFormatter();
  const navigation = useStackNavigation();
  const endDay = dates.parseCalendarDate(range.endDate);
  const title =
    dates.getDayOffset(endDay) < 0
      ? t('materials.stock.titleOnDate', { date: dates.formatDay(endDay) })
      : t('materials.stock.title');
  const bars = materials
    .filter(({ closingGrams }) => closingGrams > 0)
    .sort((left, right) => right.closingGrams - left.closingGrams)
    .slice(0, MAX_BAR_COUNT)
    .map(({ material, closingGrams }) => ({
      label: t(`materials.names.${material}`),
      value: closingGrams,
      valueText: formatGrams(closingGrams),
    }));
  return (
    <Card role="group" aria-label={title} style={styles.card}>
      <SplitRow>
        <Text role="heading" variant="bodyStrong">
          {title}
        </Text>
        <Button
          compact
          variant="plain"
          label={t('materials.flow.title')}
          onPress={() => navigation.navigate('MassFlow', { range })}
          style={styles.link}
        />
      </SplitRow>
      {bars.length > 0 ? (
        <BarList bars={bars} />
      ) : (
        <Text variant="small" color="neutral">
          {t('materials.stock.empty')}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  // The touch target is larger than the label, and must not enlarge the row.
  link: { marginVertical: -spacing.md, marginRight: -spacing.sm },
});
