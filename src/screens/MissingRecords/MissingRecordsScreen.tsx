import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IncompleteVehicleCard } from './IncompleteVehicleCard';
import { useWaiverSheet } from '../../components/compliance/WaiverSheet';
import { PagedList } from '../../components/layout/PagedList';
import { Screen } from '../../components/layout/Screen';
import { usePeriod } from '../../components/reports/PeriodSwitch';
import { RangeSection } from '../../components/reports/RangeSection';
import { FilterBar } from '../../components/ui/FilterBar';
import { IconButton } from '../../components/ui/IconButton';
import { Sheet } from '../../components/ui/Sheet';
import { Text } from '../../components/ui/Text';
import {
  useCountIncompleteVehiclesQuery,
  useListIncompleteVehiclePagesInfiniteQuery,
} from '../../services/complianceApi';
import type { RecordGroup } from '../../services/generated/api';
import { zRecordGroup } from '../../services/generated/zod.gen';
import { spacing } from '../../theme';
import { formatDateRange } from '../../utils/dateRanges';
import { formatNumber } from '../../utils/formatting';

export function MissingRecordsScreen() {
  const { t } = useTranslation();
  const { range, setSelection } = usePeriod('thisFinancialYear');
  const [group, setGroup] = useState<RecordGroup>();
  const [isPeriodSheetOpen, setIsPeriodSheetOpen] = useState(false);
  const { waiverSheet, openWaiverSheet } = useWaiverSheet();
  const { currentData: counts } = useCountIncompleteVehiclesQuery(range);
  const query = useListIncompleteVehiclePagesInfiniteQuery({ ...range, group });

  function formatOption(label: string, vehicleCount: number | undefined): string {
    return vehicleCount === undefined ? label : `${label} ${formatNumber(vehicleCount)}`;
  }

  const options = [
    { value: undefined, label: formatOption(t('common.all'), counts?.totalCount) },
    ...zRecordGroup.options.map(value => ({
      value,
      label: formatOption(
        t(`compliance.groups.${value}`),
        counts?.groups.find(count => count.group === value)?.vehicleCount,
      ),
    })),
  ];

  return (
    <Screen
      title={t('compliance.title')}
      headerActions={
        <IconButton
          icon="calendar-outline"
          label={t('reports.range.label')}
          onPress={() => setIsPeriodSheetOpen(true)}
        />
      }
    >
      <FilterBar label={t('compliance.filter')} options={options} value={group} onChange={setGroup} />
      <Text variant="caption" color="neutral" style={styles.period}>
        {t('compliance.period', { range: formatDateRange(range) })}
      </Text>
      <PagedList
        query={query}
        renderItem={vehicle => <IncompleteVehicleCard vehicle={vehicle} onWaive={openWaiverSheet} />}
        emptyState={{
          icon: 'shield-checkmark-outline',
          tone: 'success',
          title: t('compliance.emptyTitle'),
          message: t('compliance.emptyMessage'),
        }}
        errorTitle={t('compliance.errorTitle')}
        skeleton="vehicleCards"
      />
      {waiverSheet}
      {isPeriodSheetOpen && (
        <Sheet onClose={() => setIsPeriodSheetOpen(false)}>
          <RangeSection
            range={range}
            onChange={newRange => {
              setSelection(newRange);
              setIsPeriodSheetOpen(false);
            }}
          />
        </Sheet>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ period: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs } });
