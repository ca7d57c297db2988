import { useTranslation } from 'react-i18next';

import { zLeadStatus } from '../../services/generated/zod.gen';
import type { LeadListFilters } from '../../types/navigation';
import type { ChipOption } from '../ui/ChipGroup';

export function useStatusOptions(): ChipOption<LeadListFilters['status']>[] {
  const { t } = useTranslation();
  return [
    { value: undefined, label: t('common.all') },
    { value: 'open', label: t('leads.filters.open') },
    ...zLeadStatus.options.map(value => ({ value, label: t(`leads.statuses.${value}`) })),
  ];
}
