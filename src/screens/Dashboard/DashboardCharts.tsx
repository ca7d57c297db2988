import { useTranslation } from 'react-i18next';

import { BarList } from '../../components/charts/BarList';
import { ChartCard } from '../../components/charts/ChartCard';
import { TimeSeriesChart } from '../../components/charts/TimeSeriesChart';
import { IconLabel } from '../../components/ui/IconLabel';
import { useOpenList } from '../../hooks/useOpenList';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import type { Dashboard } from '../../services/generated/api';
import { formatNumber } from '../../utils/formatting';

export function DashboardCharts({ dashboard }: { dashboard: Dashboard }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const openList = useOpenList();

  const weekPoints = dashboard.closedPerWeek.map(({ week, vehicleCount }) => ({
    period: week,
    value: vehicleCount,
  }));
  const stageBars = dashboard.vehiclesByStage.map(({ stage, vehicleCount }) => ({
    label: t(`stages.names.${stage}`),
    value: vehicleCount,
    valueText: formatNumber(vehicleCount),
    onPress: () => openList('Vehicles', { filter: stage }),
  }));
  const taskBars = dashboard.overdueTasks.map(({ assignee, overdueCount, unfinishedCount }) => ({
    label: assignee.name,
    value: overdueCount,
    valueText: t('dashboard.overdueTaskCount', {
      overdueCount: formatNumber(overdueCount),
      unfinishedCount: formatNumber(unfinishedCount),
    }),
    onPress: () => openList('Tasks', { view: 'team', overdue: true, assigneeId: assignee.id }),
  }));

  return (
    <>
      <ChartCard title={t('dashboard.closedPerWeek')}>
        <TimeSeriesChart
          points={weekPoints}
          unit="items"
          onOpenPeriod={range => navigation.navigate('FigureRecords', { figure: 'vehicles_closed', range })}
        />
      </ChartCard>
      <ChartCard title={t('dashboard.vehiclesByStage')}>
        <BarList bars={stageBars} />
      </ChartCard>
      <ChartCard title={t('dashboard.overdueTasks')}>
        {taskBars.length > 0 ? (
          <BarList bars={taskBars} />
        ) : (
          <IconLabel icon="checkmark-circle" color="success" label={t('dashboard.noOverdueTasks')} />
        )}
      </ChartCard>
    </>
  );
}
