import { useTranslation } from 'react-i18next';

import type { ChipOption } from '../../components/ui/ChipGroup';
import { useProfile } from '../../hooks/useProfile';
import type { Stage } from '../../services/generated/api';
import { useCountVehiclesQuery } from '../../services/vehiclesApi';
import type { VehicleListFilter } from '../../types/navigation';
import { formatNumber } from '../../utils/formatting';
import { STAGES } from '../../utils/stages';

function buildOption(
  value: VehicleListFilter,
  name: string,
  count?: number,
  isLowerBound = false,
): ChipOption<VehicleListFilter> {
  return {
    value,
    label: count === undefined ? name : `${name} ${formatNumber(count)}${isLowerBound ? '+' : ''}`,
  };
}

/** Returns the filters, each with the number of its vehicles that match `searchTerm`. */
export function useFilterOptions(searchTerm: string) {
  const { t } = useTranslation();
  const { permissions } = useProfile();
  const { data: counts, refetch: refetchCounts } = useCountVehiclesQuery({ search: searchTerm });
  const getStageCount = (stage: Stage) => counts?.stages.find(count => count.stage === stage)?.vehicleCount;
  const inProcessCount = counts && counts.totalCount - (getStageCount('closed') ?? 0) - counts.cancelledCount;
  const isPartial = counts?.isClosedCountPartial;
  const statusOptions = [
    buildOption(undefined, t('common.all'), counts?.totalCount, isPartial),
    buildOption('overdue', t('vehicles.overdue'), counts?.overdueCount),
    ...(permissions.canViewPayments
      ? [buildOption('unpaid', t('payments.unpaid'), counts?.unpaidCount ?? undefined)]
      : []),
    buildOption('held', t('orders.hold.filter'), counts?.heldCount),
  ];
  const stageOptions = [
    buildOption('inProcess', t('vehicles.inProcess'), inProcessCount),
    ...STAGES.map(stage =>
      buildOption(stage, t(`stages.names.${stage}`), getStageCount(stage), isPartial && stage === 'closed'),
    ),
    buildOption('cancelled', t('orders.cancel.status'), counts?.cancelledCount),
  ];
  return { statusOptions, stageOptions, unpaidPaise: counts?.unpaidPaise, refetchCounts };
}
