import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MetricCard } from './MetricCard';
import { buildTrendBadge, buildVolumeBadge } from './trendBadge';
import { useOpenList } from './useOpenList';
import { Row } from '../../components/ui/Stack';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import type { Dashboard, Grouping, Metric } from '../../services/generated/api';
import { countRangeDays } from '../../utils/dateRanges';
import { formatNumber } from '../../utils/formatting';
import { formatMetricValue } from '../../utils/metrics';
import { formatShortMoney, formatShortWeight } from '../../utils/shortFigures';

/** A shorter range has too few weeks to show a trend. */
const MIN_WEEKLY_RANGE_DAYS = 15;

export function MetricCards({ dashboard }: { dashboard: Dashboard }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const openList = useOpenList();
  const { addedLeadCount, conversionRate, daysToCertificate, overdueVehicleCount } = dashboard;
  const { amountPaidPaise, weightReceivedKg } = dashboard;
  const addedLeadsText = t('dashboard.addedLeads', { value: formatNumber(addedLeadCount) });
  const overdueText = t('dashboard.overdueVehicles', { value: formatNumber(overdueVehicleCount) });
  const timeGrouping = countRangeDays(dashboard.range) < MIN_WEEKLY_RANGE_DAYS ? 'day' : 'week';

  function openReport(metrics: Metric[], groupBy: Grouping): void {
    navigation.navigate('ReportResult', { definition: { ...dashboard.range, metrics, groupBy } });
  }

  return (
    <>
      <Row gap="md" style={styles.row}>
        <MetricCard
          label={t('dashboard.openLeads')}
          valueText={formatNumber(dashboard.openLeadCount)}
          badge={addedLeadCount > 0 ? { label: addedLeadsText, tone: 'info' } : null}
          onPress={() => openList('Leads', { status: 'open' })}
        />
        <MetricCard
          label={t('dashboard.conversion')}
          valueText={formatMetricValue(conversionRate.value, 'ratio')}
          badge={buildTrendBadge(conversionRate, 'ratio', 'up')}
          onPress={() => openReport(['conversion_rate', 'leads_converted', 'leads_lost'], 'source')}
        />
      </Row>
      <Row gap="md" style={styles.row}>
        <MetricCard
          label={t('reports.metrics.days_to_certificate')}
          valueText={formatMetricValue(daysToCertificate.value, 'days')}
          badge={buildTrendBadge(daysToCertificate, 'days', 'down')}
          onPress={() => openReport(['days_to_certificate'], timeGrouping)}
        />
        <MetricCard
          label={t('dashboard.vehiclesInProcess')}
          valueText={formatNumber(dashboard.inProcessVehicleCount)}
          badge={overdueVehicleCount > 0 ? { label: overdueText, tone: 'danger' } : null}
          onPress={() => openList('Vehicles', { filter: 'inProcess' })}
        />
      </Row>
      <Row gap="md" style={styles.row}>
        <MetricCard
          label={t('dashboard.amountPaid')}
          valueText={formatShortMoney(amountPaidPaise.value ?? 0, t)}
          badge={buildVolumeBadge(amountPaidPaise)}
          onPress={() => openReport(['amount_paid', 'price_per_kg'], 'category')}
        />
        <MetricCard
          label={t('reports.metrics.weight_received')}
          valueText={formatShortWeight(weightReceivedKg.value ?? 0, t)}
          badge={buildVolumeBadge(weightReceivedKg)}
          onPress={() => openReport(['weight_received', 'weight_recovered', 'steel_recovered'], timeGrouping)}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'stretch' },
});
