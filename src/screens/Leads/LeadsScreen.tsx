import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SearchInput } from '../../components/form/SearchInput';
import { useCustomerCall } from '../../components/interactions/useCustomerCall';
import { PagedList } from '../../components/layout/PagedList';
import { Screen } from '../../components/layout/Screen';
import { LeadCard } from '../../components/leads/LeadCard';
import { LeadFilterSheet } from '../../components/leads/LeadFilterSheet';
import { SentDuplicateNotice } from '../../components/leads/SentDuplicateNotice';
import { useStatusOptions } from '../../components/leads/useStatusOptions';
import { FilterBar } from '../../components/ui/FilterBar';
import { FloatingAddButton } from '../../components/ui/FloatingAddButton';
import { IconButton } from '../../components/ui/IconButton';
import type { StateMessageProps } from '../../components/ui/StateMessage';
import { usePendingItems } from '../../hooks/usePendingItems';
import { useProfile } from '../../hooks/useProfile';
import { useLeadList } from '../../hooks/useSavedLists';
import { useSearch } from '../../hooks/useSearch';
import { useUnsentLeads } from '../../hooks/useUnsentDetails';
import { filterLeads } from '../../redux/offlineCache/listFilters';
import { spacing } from '../../theme';
import type { TabScreenProps } from '../../types/navigation';
import { phoneSchema } from '../../utils/validation';

export function LeadsScreen({ navigation, route }: TabScreenProps<'Leads'>) {
  const { t } = useTranslation();
  const { searchText, setSearchText, searchTerm } = useSearch();
  const [isFilterSheetOpen, setIsFilterSheetOpen] = useState(false);
  const { canManageSales } = useProfile().permissions;
  const { callCustomer, interactionSheet } = useCustomerCall();
  const statusOptions = useStatusOptions();
  const filters = route.params ?? {};
  const leadsQuery = useLeadList({ ...filters, search: searchTerm });
  const pendingLeads = usePendingItems(['createLead']);

  const filterCount = Object.values({ ...filters, sort: undefined }).filter(Boolean).length;
  const isFiltered = filterCount > 0 || searchTerm !== '';
  const matchingLeads = filterLeads(useUnsentLeads(), { ...filters, search: searchTerm });
  const listedPendingLeads = pendingLeads.filter(item => matchingLeads.some(lead => lead.id === item.id));
  const isListEmpty = listedPendingLeads.length === 0 && leadsQuery.currentData?.pages[0]?.items.length === 0;
  const hasAddActionInEmptyState = isListEmpty && filterCount === 0;

  const resetFilters = () => navigation.replaceParams({});

  function openNewLead(): void {
    navigation.navigate('NewLead', { phone: phoneSchema.safeParse(searchText).data });
    // Clear the search text, because the new lead may not match it.
    setSearchText('');
  }

  function getEmptyState(): StateMessageProps {
    const addAction = { label: t('leads.list.add'), icon: 'add', onPress: openNewLead } as const;
    if (filterCount > 0) {
      return {
        icon: 'options-outline',
        title: t('leads.list.noMatchTitle'),
        message: t('leads.list.noFilterMatchMessage'),
        action: { label: t('leads.list.clearFilters'), variant: 'secondary', onPress: resetFilters },
      };
    }
    if (searchTerm !== '') {
      return {
        icon: 'search-outline',
        title: t('leads.list.noMatchTitle'),
        message: t('leads.list.noMatchMessage'),
        action: addAction,
      };
    }
    return {
      icon: 'people-outline',
      title: t('leads.list.emptyTitle'),
      message: t('leads.list.emptyMessage'),
      action: addAction,
    };
  }

  return (
    <Screen
      title={t('common.tabs.Leads')}
      headerActions={
        <>
          {canManageSales && !isListEmpty && (
            <IconButton
              icon="checkbox-outline"
              label={t('bulk.title')}
              onPress={() =>
                navigation.navigate('SelectLeads', {
                  ...filters,
                  status: filters.status ?? 'open',
                  search: searchTerm,
                })
              }
            />
          )}
          <IconButton
            icon="options-outline"
            label={t('leads.filters.title')}
            badgeCount={filterCount}
            onPress={() => setIsFilterSheetOpen(true)}
          />
        </>
      }
      headerContent={
        <SearchInput
          placeholder={t('leads.list.searchPlaceholder')}
          value={searchText}
          onChangeText={setSearchText}
        />
      }
    >
      {(isFiltered || !isListEmpty) && (
        <FilterBar
          label={t('leads.filters.status')}
          options={statusOptions}
          value={filters.status}
          onChange={status => navigation.setParams({ status })}
        />
      )}
      <SentDuplicateNotice style={{ paddingHorizontal: spacing.lg, paddingBottom: spacing.sm }} />
      <PagedList
        query={leadsQuery}
        renderItem={lead => <LeadCard lead={lead} onCall={callCustomer} />}
        pendingItems={listedPendingLeads}
        emptyState={getEmptyState()}
        errorTitle={t('leads.list.errorTitle')}
      />
      {!hasAddActionInEmptyState && <FloatingAddButton label={t('leads.list.add')} onPress={openNewLead} />}
      {isFilterSheetOpen && (
        <LeadFilterSheet
          filters={filters}
          onChange={navigation.setParams}
          onReset={resetFilters}
          onClose={() => setIsFilterSheetOpen(false)}
        />
      )}
      {interactionSheet}
    </Screen>
  );
}
