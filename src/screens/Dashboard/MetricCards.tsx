import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { type MetricBadge, MetricCard } from './MetricCard';
import { buildTrendBadge, buildVolumeBadge } from './trendBadge';
import { Row } from '../../components/ui/Stack';
import { useOpenList } from '../../hooks/useOpenList';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import type { Dashboard, Figure } from '../../services/generated/api';
import { formatNumber } from '../../utils/formatting';
import { formatMetricValue } from '../../utils/metrics';
import { formatShortMoney, formatShortWeight } from '../../utils/shortFigures';

export function MetricCards({ dashboard }: { dashboard: Dashboard }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const openList = useOpenList();
  const { addedLeadCount, conversionRate, daysToCertificate, overdueVehicleCount } = dashboard;
  const { amountPaidPaise, weightReceivedKg } = dashboard;
  const openRecords = (figure: Figure) =>
    navigation.navigate('FigureRecords', { figure, range: dashboard.range });
  const addedLeadsBadge: MetricBadge = {
    label: t('dashboard.addedLeads', { value: formatNumber(addedLeadCount) }),
    tone: 'info',
    onPress: () => openRecords('leads_added'),
  };
  const overdueBadge: MetricBadge = {
    label: t('dashboard.overdueVehicles', { value: formatNumber(overdueVehicleCount) }),
    tone: 'danger',
    onPress: () => openList('Vehicles', { filter: 'overdue' }),
  };

  return (
    <>
      <Row gap="md" style={styles.row}>
        <MetricCard
          label={t('dashboard.openLeads')}
          valueText={formatNumber(dashboard.openLeadCount)}
          badge={addedLeadCount > 0 ? addedLeadsBadge : null}
          onPress={() => openList('Leads', { status: 'open' })}
        />
        <MetricCard
          label={t('dashboard.conversion')}
          valueText={formatMetricValue(conversionRate.value, 'ratio')}
          badge={buildTrendBadge(conversionRate, 'ratio', 'up')}
          onPress={() => openRecords('conversion_rate')}
        />
      </Row>
      <Row gap="md" style={styles.row}>
        <MetricCard
          label={t('reports.metrics.days_to_certificate')}
          valueText={formatMetricValue(daysToCertificate.value, 'days')}
          badge={buildTrendBadge(daysToCertificate, 'days', 'down')}
          onPress={() => openRecords('days_to_certificate')}
        />
        <MetricCard
          label={t('dashboard.vehiclesInProcess')}
          valueText={formatNumber(dashboard.inProcessVehicleCount)}
          badge={overdueVehicleCount > 0 ? overdueBadge : null}
          onPress={() => openList('Vehicles', { filter: 'inProcess' })}
        />
      </Row>
      <Row gap="md" style={styles.row}>
        <MetricCard
          label={t('dashboard.amountPaid')}
          valueText={formatShortMoney(amountPaidPaise.value ?? 0, t)}
          hasUnit
          badge={buildVolumeBadge(amountPaidPaise)}
          onPress={() => openRecords('amount_paid')}
        />
        <MetricCard
          label={t('reports.metrics.weight_received')}
          valueText={formatShortWeight(weightReceivedKg.value ?? 0, t)}
          hasUnit
          badge={buildVolumeBadge(weightReceivedKg)}
          onPress={() => openRecords('weight_received')}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'stretch' },
});
