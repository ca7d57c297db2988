import { useTranslation } from 'react-i18next';

import { OwnerFilter } from './OwnerFilter';
import { useStatusOptions } from './useStatusOptions';
import { useProfile } from '../../hooks/useProfile';
import { zLeadSource } from '../../services/generated/zod.gen';
import type { LeadListFilters } from '../../types/navigation';
import { Field } from '../form/Field';
import { Button } from '../ui/Button';
import { ChipGroup } from '../ui/ChipGroup';
import { Sheet } from '../ui/Sheet';
import { Row } from '../ui/Stack';

const NO_CONTACT_DAY_COUNTS = [3, 7, 14, 30, 90];

interface LeadFilterSheetProps {
  filters: LeadListFilters;
  onChange(changedFilters: LeadListFilters): void;
  onReset(): void;
  onClose(): void;
}

export function LeadFilterSheet({ filters, onChange, onReset, onClose }: LeadFilterSheetProps) {
  const { t } = useTranslation();
  const { canViewAllLeads } = useProfile().permissions;
  const statusOptions = useStatusOptions();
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
      <Field label={t('leads.filters.sort')}>
        <ChipGroup<LeadListFilters['sort']>
          label={t('leads.filters.sort')}
          options={[
            { value: undefined, label: t('leads.filters.newest') },
            { value: 'next_follow_up', label: t('leads.filters.nextFollowUp') },
          ]}
          value={filters.sort}
          onChange={sort => onChange({ sort })}
        />
      </Field>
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
      <Field label={t('leads.filters.noContact')}>
        <ChipGroup
          label={t('leads.filters.noContact')}
          options={[
            { value: undefined, label: t('leads.filters.anyTime') },
            ...NO_CONTACT_DAY_COUNTS.map(count => ({ value: count, label: t('dates.days', { count }) })),
          ]}
          value={filters.noContactDays}
          // Nobody contacts a converted or lost lead, so those would fill the list.
          onChange={noContactDays =>
            onChange({ noContactDays, status: filters.status ?? (noContactDays ? 'open' : undefined) })
          }
        />
      </Field>
    </Sheet>
  );
}
