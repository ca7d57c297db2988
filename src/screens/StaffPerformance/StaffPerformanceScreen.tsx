import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { StaffCard } from './StaffCard';
import { QueryFallback } from '../../components/layout/QueryFallback';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { PeriodSwitch, usePeriod } from '../../components/reports/PeriodSwitch';
import { FilterBar } from '../../components/ui/FilterBar';
import { SplitRow } from '../../components/ui/Stack';
import { StateMessage } from '../../components/ui/StateMessage';
import { Text } from '../../components/ui/Text';
import { useListDepartmentsQuery } from '../../services/accountsApi';
import { useListStaffPerformanceQuery } from '../../services/reportsApi';
import type { StackScreenProps } from '../../types/navigation';
import { formatPeriod } from '../../utils/dateRanges';

export function StaffPerformanceScreen({ route }: StackScreenProps<'StaffPerformance'>) {
  const { t } = useTranslation();
  const period = usePeriod(route.params.periodSelection);
  const [departmentId, setDepartmentId] = useState<string>();
  const departments = useListDepartmentsQuery().data ?? [];
  const staffQuery = useListStaffPerformanceQuery({ ...period.range, departmentId });
  const staff = staffQuery.currentData;

  return (
    <Screen title={t('dashboard.staff.title')}>
      <FilterBar
        label={t('reports.groupings.department')}
        options={[
          { value: undefined, label: t('reports.allDepartments') },
          ...departments.map(({ id, name }) => ({ value: id, label: name })),
        ]}
        value={departmentId}
        onChange={setDepartmentId}
      />
      <ScrollBody query={staff && staffQuery}>
        <SplitRow>
          <PeriodSwitch period={period} />
          <Text variant="caption" color="neutral">
            {formatPeriod(period.range)}
          </Text>
        </SplitRow>
        {!staff && <QueryFallback query={staffQuery} errorTitle={t('dashboard.staff.errorTitle')} />}
        {staff?.length === 0 && (
          <StateMessage
            icon="people-outline"
            title={t('dashboard.staff.emptyTitle')}
            message={t('dashboard.staff.emptyMessage')}
          />
        )}
        {staff?.map(performance => (
          <StaffCard key={performance.user.id} performance={performance} range={period.range} />
        ))}
      </ScrollBody>
    </Screen>
  );
}
