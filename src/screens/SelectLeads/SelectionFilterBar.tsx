import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { LeadFilterSheet } from '../../components/leads/LeadFilterSheet';
import { sortLeadOwners } from '../../components/leads/sortLeadOwners';
import { useStatusOptions } from '../../components/leads/useStatusOptions';
import { FilterBar } from '../../components/ui/FilterBar';
import { Icon } from '../../components/ui/Icon';
import { IconLabel } from '../../components/ui/IconLabel';
import { Touchable } from '../../components/ui/Touchable';
import { useListUsersQuery } from '../../services/usersApi';
import { sizes, spacing } from '../../theme';
import type { LeadSelectionFilters } from '../../types/navigation';
import { joinDetails } from '../../utils/formatting';

interface SelectionFilterBarProps {
  filters: LeadSelectionFilters;
  onChange(filters: LeadSelectionFilters): void;
}

/** Renders the owners as chips, since most bulk work is on one person's leads, and the other filters in words. */
export function SelectionFilterBar({ filters, onChange }: SelectionFilterBarProps) {
  const { t } = useTranslation();
  const { data: users = [] } = useListUsersQuery();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { search, source, noContactDays } = filters;
  const summary = joinDetails(
    useStatusOptions().find(option => option.value === filters.status)?.label,
    source && t(`leads.sources.${source}`),
    noContactDays &&
      t('leads.filters.noContactSummary', { duration: t('dates.days', { count: noContactDays }) }),
    search && `“${search}”`,
  );

  return (
    <>
      <FilterBar
        label={t('leads.filters.owner')}
        options={[
          { value: undefined, label: t('leads.filters.anyone') },
          ...sortLeadOwners(users).map(user => ({ value: user.id, label: user.name })),
        ]}
        value={filters.ownerId}
        onChange={ownerId => onChange({ ...filters, ownerId })}
      />
      <Touchable onPress={() => setIsSheetOpen(true)} style={styles.summary}>
        <IconLabel icon="options-outline" color="primary" label={t('bulk.filters', { summary })} />
        <Icon name="chevron-down" size={16} color="primary" />
      </Touchable>
      {isSheetOpen && (
        <LeadFilterSheet
          filters={filters}
          onChange={changedFilters => onChange({ ...filters, ...changedFilters })}
          onReset={() => onChange({ search: '' })}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.xl,
  },
});
