import { useTranslation } from 'react-i18next';

import type { ChipOption } from '../../components/ui/ChipGroup';
import { useCountVehiclesQuery } from '../../services/vehiclesApi';
import type { VehicleListFilter } from '../../types/navigation';
import { formatNumber } from '../../utils/formatting';
import { STAGES } from '../../utils/stages';

function buildOption(value: VehicleListFilter, name: string, count?: number): ChipOption<VehicleListFilter> {
  return { value, label: count === undefined ? name : `${name} ${formatNumber(count)}` };
}

/** The filters, each with the number of its vehicles that match `searchTerm`. */
export function useFilterOptions(searchTerm: string) {
  const { t } = useTranslation();
  const { data: counts, refetch: refetchCounts } = useCountVehiclesQuery({ search: searchTerm });
  const closedCount = counts?.stages.find(count => count.stage === 'closed')?.vehicleCount ?? 0;
  const filterOptions = [
    buildOption(undefined, t('common.all'), counts?.totalCount),
    buildOption('inProcess', t('vehicles.inProcess'), counts && counts.totalCount - closedCount),
    buildOption('overdue', t('vehicles.overdue'), counts?.overdueCount),
    ...STAGES.map(stage =>
      buildOption(
        stage,
        t(`stages.names.${stage}`),
        counts?.stages.find(count => count.stage === stage)?.vehicleCount,
      ),
    ),
  ];
  return { filterOptions, refetchCounts };
}
