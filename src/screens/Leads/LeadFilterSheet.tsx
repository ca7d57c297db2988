import { useTranslation } from 'react-i18next';

import { OwnerFilter } from './OwnerFilter';
import { Field } from '../../components/form/Field';
import { Button } from '../../components/ui/Button';
import { ChipGroup, type ChipOption } from '../../components/ui/ChipGroup';
import { Sheet } from '../../components/ui/Sheet';
import { Row } from '../../components/ui/Stack';
import { useProfile } from '../../hooks/useProfile';
import { zLeadSource } from '../../services/generated/zod.gen';
import type { LeadListFilters } from '../../types/navigation';

interface LeadFilterSheetProps {
  filters: LeadListFilters;
  statusOptions: ChipOption<LeadListFilters['status']>[];
  onChange(changedFilters: LeadListFilters): void;
  onReset(): void;
  onClose(): void;
}

export function LeadFilterSheet({
  filters,
  statusOptions,
  onChange,
  onReset,
  onClose,
}: LeadFilterSheetProps) {
  const { t } = useTranslation();
  const { canViewAllLeads } = useProfile().permissions;
  const sourceOptions = [
    { value: undefined, label: t('common.all') },
    ...zLeadSource.options.map(value => ({ value, label: t(`leads.sources.${value}`) })),
  ];

  return (
    <Sheet
      title={t('leads.filters.title')}
      onClose={onClose}
      footer={
        <Row gap="md">
          <Button fill variant="neutral" label={t('leads.filters.reset')} onPress={onReset} />
          <Button fill label={t('leads.filters.apply')} onPress={onClose} />
        </Row>
      }
    >
      <Field label={t('leads.filters.status')}>
        <ChipGroup
          label={t('leads.filters.status')}
          options={statusOptions}
          value={filters.status}
          onChange={status => onChange({ status })}
        />
      </Field>
      <Field label={t('leads.filters.source')}>
        <ChipGroup
          label={t('leads.filters.source')}
          options={sourceOptions}
          value={filters.source}
          onChange={source => onChange({ source })}
        />
      </Field>
      {canViewAllLeads && (
        <OwnerFilter ownerId={filters.ownerId} onChange={ownerId => onChange({ ownerId })} />
      )}
    </Sheet>
  );
}
