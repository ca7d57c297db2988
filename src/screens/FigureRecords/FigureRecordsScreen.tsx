import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RecordCard } from './RecordCard';
import { buildFigureReport } from './figureReports';
import { PagedList } from '../../components/layout/PagedList';
import { Screen } from '../../components/layout/Screen';
import { Button } from '../../components/ui/Button';
import { Row } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { useListFigureRecordPagesInfiniteQuery } from '../../services/reportsApi';
import { spacing } from '../../theme';
import type { StackScreenProps } from '../../types/navigation';
import { formatPeriod } from '../../utils/dateRanges';
import { joinDetails } from '../../utils/formatting';
import { formatMetricValue } from '../../utils/metrics';

/** Lists exactly the records that a figure counts. */
export function FigureRecordsScreen({ navigation, route }: StackScreenProps<'FigureRecords'>) {
  const { t } = useTranslation();
  const { figure, range, user } = route.params;
  const query = useListFigureRecordPagesInfiniteQuery({ figure, ...range, userId: user?.id });
  const { total = null, unit = 'items' } = query.currentData?.pages[0] ?? {};
  const definition = buildFigureReport(figure, range);

  return (
    <Screen
      title={t(figure === 'conversions_made' ? 'dashboard.staff.conversions' : `reports.metrics.${figure}`)}
      footer={
        definition && (
          <Button
            fill
            variant="secondary"
            icon="bar-chart-outline"
            label={t('reports.builder.submit')}
            onPress={() => navigation.navigate('ReportResult', { definition })}
          />
        )
      }
    >
      <Row accessible gap="md" style={styles.summary}>
        <Text variant="title" color="primary">
          {formatMetricValue(total, unit)}
        </Text>
        <Text variant="small" color="neutral" style={styles.scope}>
          {joinDetails(user?.name, formatPeriod(range))}
        </Text>
      </Row>
      <PagedList
        query={query}
        renderItem={record => <RecordCard record={record} unit={unit} showsUser={!user} />}
        emptyState={{
          icon: 'bar-chart-outline',
          title: t('dashboard.records.emptyTitle'),
          message: t('dashboard.records.emptyMessage'),
        }}
        errorTitle={t('home.sectionErrorTitle')}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { paddingHorizontal: spacing.xl, paddingTop: spacing.md, paddingBottom: spacing.sm },
  scope: { flex: 1, textAlign: 'right' },
});
