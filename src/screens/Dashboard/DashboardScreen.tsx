import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { DashboardCharts } from './DashboardCharts';
import { MetricCards } from './MetricCards';
import { QueryFallback } from '../../components/layout/QueryFallback';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { PeriodSwitch, usePeriod } from '../../components/reports/PeriodSwitch';
import { ListCard } from '../../components/ui/Card';
import { IconButton } from '../../components/ui/IconButton';
import { MenuRow } from '../../components/ui/ListRow';
import { Pill } from '../../components/ui/Pill';
import { SplitRow } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { selectIsSocketConnected } from '../../redux/connectionSlice';
import { useAppSelector } from '../../redux/hooks';
import { useGetDashboardQuery } from '../../services/reportsApi';
import { spacing } from '../../theme';
import type { TabScreenProps } from '../../types/navigation';
import { formatPeriod } from '../../utils/dateRanges';

export function DashboardScreen({ navigation }: TabScreenProps<'Dashboard'>) {
  const { t } = useTranslation();
  const isSocketConnected = useAppSelector(selectIsSocketConnected);
  const period = usePeriod('thisMonth');
  const dashboardQuery = useGetDashboardQuery(period.range);
  const dashboard = dashboardQuery.currentData;

  const openStaffPerformance = () =>
    navigation.navigate('StaffPerformance', { periodSelection: period.selection });
  const openReports = () => navigation.navigate('SavedReports');

  return (
    <Screen
      title={t('common.tabs.Dashboard')}
      headerActions={
        <>
          <IconButton
            icon="ribbon-outline"
            label={t('dashboard.staff.title')}
            onPress={openStaffPerformance}
          />
          <IconButton icon="document-text-outline" label={t('reports.list.title')} onPress={openReports} />
        </>
      }
    >
      <ScrollBody query={dashboard && dashboardQuery}>
        <SplitRow style={styles.periodRow}>
          <PeriodSwitch period={period} />
          {isSocketConnected && !dashboardQuery.isError ? (
            <Pill tone="success" icon="radio-button-on" label={t('dashboard.live')} />
          ) : (
            <Pill tone="neutral" label={t('dashboard.notLive')} />
          )}
        </SplitRow>
        {dashboard ? (
          <>
            <Text variant="caption" color="neutral">
              {t('dashboard.comparison', {
                range: formatPeriod(dashboard.range),
                previousRange: formatPeriod(dashboard.previousRange),
              })}
            </Text>
            <MetricCards dashboard={dashboard} />
            <DashboardCharts dashboard={dashboard} />
            <ListCard>
              <MenuRow
                icon="ribbon-outline"
                title={t('dashboard.staff.title')}
                subtitle={t('dashboard.staffHint')}
                onPress={openStaffPerformance}
              />
              <MenuRow
                icon="document-text-outline"
                title={t('reports.list.title')}
                subtitle={t('dashboard.reportsHint')}
                onPress={openReports}
              />
            </ListCard>
          </>
        ) : (
          <QueryFallback query={dashboardQuery} errorTitle={t('dashboard.errorTitle')} skeleton="dashboard" />
        )}
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  periodRow: { columnGap: spacing.xs },
});
