import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { UserPickerSheet } from '../../components/UserPickerSheet';
import { Field } from '../../components/form/Field';
import { PickerButton } from '../../components/form/PickerButton';
import { Button } from '../../components/ui/Button';
import { ChipGroup, type ChipOption } from '../../components/ui/ChipGroup';
import { Sheet } from '../../components/ui/Sheet';
import { Row } from '../../components/ui/Stack';
import { useProfile } from '../../hooks/useProfile';
import { zLeadSource } from '../../services/generated/zod.gen';
import { useListUsersQuery } from '../../services/usersApi';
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
  const { data: users } = useListUsersQuery();
  const [isPickingOwner, setIsPickingOwner] = useState(false);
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
        <PickerButton
          label={t('leads.filters.owner')}
          valueText={users?.find(user => user.id === filters.ownerId)?.name}
          placeholder={t('leads.filters.anyone')}
          icon="person-outline"
          onPress={() => setIsPickingOwner(true)}
        />
      )}
      {isPickingOwner && (
        <UserPickerSheet
          includeInactive
          title={t('leads.filters.owner')}
          selectedUserId={filters.ownerId}
          onSelect={user => onChange({ ownerId: user.id === filters.ownerId ? undefined : user.id })}
          onClose={() => setIsPickingOwner(false)}
        />
      )}
    </Sheet>
  );
}
