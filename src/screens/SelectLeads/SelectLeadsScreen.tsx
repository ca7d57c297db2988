import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BulkActions } from './BulkActions';
import { SelectionFilterBar } from './SelectionFilterBar';
import { PagedList } from '../../components/layout/PagedList';
import { Screen } from '../../components/layout/Screen';
import { SelectableLeadCard } from '../../components/leads/LeadCard';
import { Button } from '../../components/ui/Button';
import { useAwaitMutation } from '../../hooks/useAwaitMutation';
import { useToast } from '../../hooks/useToast';
import { useListMatchingLeadIdsQuery } from '../../services/bulkLeadsApi';
import { useListLeadPagesInfiniteQuery } from '../../services/leadsApi';
import { spacing } from '../../theme';
import type { LeadSelectionFilters, StackScreenProps } from '../../types/navigation';
import { formatCount } from '../../utils/formatting';

export function SelectLeadsScreen({
  navigation,
  route: { params: filters },
}: StackScreenProps<'SelectLeads'>) {
  const { t } = useTranslation();
  const showToast = useToast();
  const awaitRequest = useAwaitMutation();
  const leadsQuery = useListLeadPagesInfiniteQuery(filters);
  const matchesQuery = useListMatchingLeadIdsQuery(filters);
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(new Set());
  const matches = matchesQuery.currentData;
  const isAllSelected = selectedIds.size > 0 && matches?.leadIds.every(id => selectedIds.has(id));
  const clearSelection = () => setSelectedIds(new Set());

  function toggleLead(leadId: string): void {
    const newIds = new Set(selectedIds);
    if (!newIds.delete(leadId)) {
      newIds.add(leadId);
    }
    setSelectedIds(newIds);
  }

  // No event refreshes the ids, so they are requested again.
  async function selectAll(): Promise<void> {
    const result = await awaitRequest(matchesQuery.refetch());
    if (result.status === 'sent') {
      const { leadIds, isTruncated } = result.data;
      setSelectedIds(new Set(leadIds));
      if (isTruncated) {
        showToast({ type: 'info', text: t('bulk.truncated', formatCount(leadIds.length)) });
      }
    }
  }

  function changeFilters(newFilters: LeadSelectionFilters): void {
    // An action must not include a lead that the new filters hide.
    clearSelection();
    navigation.replaceParams(newFilters);
  }

  const selectAllLabel = matches
    ? t(
        matches.isTruncated ? 'bulk.selectNewest' : 'bulk.selectAllCount',
        formatCount(matches.leadIds.length),
      )
    : t('bulk.selectAll');
  const hasNoMatch = leadsQuery.currentData?.pages[0]?.items.length === 0;

  return (
    <Screen
      title={selectedIds.size > 0 ? t('bulk.selected', formatCount(selectedIds.size)) : t('bulk.title')}
      headerActions={
        !hasNoMatch && (
          <Button
            compact
            variant="onGradient"
            label={isAllSelected ? t('bulk.deselectAll') : selectAllLabel}
            isBusy={matchesQuery.isFetching}
            onPress={isAllSelected ? clearSelection : selectAll}
            style={styles.selectAllButton}
          />
        )
      }
      footer={
        selectedIds.size > 0 && <BulkActions leadIds={[...selectedIds]} onApplied={navigation.goBack} />
      }
    >
      <SelectionFilterBar filters={filters} onChange={changeFilters} />
      <PagedList
        query={leadsQuery}
        renderItem={lead => (
          <SelectableLeadCard
            lead={lead}
            isSelected={selectedIds.has(lead.id)}
            onToggle={() => toggleLead(lead.id)}
          />
        )}
        emptyState={{
          icon: 'options-outline',
          title: t('leads.list.noMatchTitle'),
          message: t('bulk.noMatchMessage'),
        }}
        errorTitle={t('leads.list.errorTitle')}
      />
    </Screen>
  );
}

// `maxWidth` cannot be a percentage, because the header's row of actions takes its width from this button.
const styles = StyleSheet.create({ selectAllButton: { maxWidth: 140, paddingHorizontal: spacing.md } });
