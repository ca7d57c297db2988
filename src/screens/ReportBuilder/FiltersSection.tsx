import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FilterPicker } from './FilterPicker';
import { describeGroupingConflict } from './combinations';
import type { SectionProps } from './types';
import { UserPickerSheet } from '../../components/UserPickerSheet';
import { PickerButton } from '../../components/form/PickerButton';
import { Button } from '../../components/ui/Button';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { useListDepartmentsQuery } from '../../services/accountsApi';
import type { ReportFilters } from '../../services/generated/api';
import { zLeadSource } from '../../services/generated/zod.gen';
import { useListUsersQuery } from '../../services/usersApi';
import { STAGES } from '../../utils/stages';

export function FiltersSection({ definition, options, onChange }: SectionProps) {
  const { t } = useTranslation();
  const { data: users } = useListUsersQuery();
  const { data: departments = [] } = useListDepartmentsQuery();
  const [isPickingOwner, setIsPickingOwner] = useState(false);
  const { filters = {} } = definition;
  const hasFilters = Object.values(filters).some(Boolean);
  const [isExpanded, setIsExpanded] = useState(hasFilters);

  function changeFilters(changedFilters: ReportFilters): void {
    onChange({ filters: { ...filters, ...changedFilters } });
  }

  if (!isExpanded) {
    return (
      <Button
        compact
        variant="secondary"
        icon="funnel-outline"
        label={t('reports.builder.addFilters')}
        onPress={() => setIsExpanded(true)}
      />
    );
  }
  return (
    <>
      <SectionTitle
        title={t('reports.builder.filters')}
        action={
          hasFilters && (
            <Button
              compact
              variant="plain"
              label={t('common.clear')}
              onPress={() => onChange({ filters: {} })}
            />
          )
        }
      />
      <PickerButton
        label={t('reports.groupings.owner')}
        valueText={users?.find(user => user.id === filters.ownerId)?.name}
        placeholder={filters.ownerId ? t('common.loading') : t('account.picker.anyone')}
        icon="chevron-down"
        onPress={() => setIsPickingOwner(true)}
      />
      <FilterPicker
        label={t('reports.groupings.department')}
        placeholder={t('reports.allDepartments')}
        options={departments.map(({ id, name }) => ({ value: id, label: name }))}
        value={filters.departmentId ?? null}
        conflict={describeGroupingConflict(options, definition, 'department')}
        onChange={departmentId => changeFilters({ departmentId })}
      />
      <FilterPicker
        label={t('reports.groupings.source')}
        placeholder={t('reports.builder.anySource')}
        options={zLeadSource.options.map(value => ({ value, label: t(`leads.sources.${value}`) }))}
        value={filters.source ?? null}
        conflict={describeGroupingConflict(options, definition, 'source')}
        onChange={source => changeFilters({ source })}
      />
      <FilterPicker
        label={t('reports.groupings.stage')}
        placeholder={t('reports.builder.anyStage')}
        options={STAGES.map(value => ({ value, label: t(`stages.names.${value}`) }))}
        value={filters.stage ?? null}
        conflict={describeGroupingConflict(options, definition, 'stage')}
        onChange={stage => changeFilters({ stage })}
      />
      {isPickingOwner && (
        <UserPickerSheet
          includeInactive
          title={t('reports.groupings.owner')}
          selectedUserId={filters.ownerId ?? undefined}
          onSelect={user => changeFilters({ ownerId: user.id })}
          onClear={() => changeFilters({ ownerId: null })}
          onClose={() => setIsPickingOwner(false)}
        />
      )}
    </>
  );
}
