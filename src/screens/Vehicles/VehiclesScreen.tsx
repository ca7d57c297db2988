import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { StageFilter } from './StageFilter';
import { useFilterOptions } from './useFilterOptions';
import { SearchInput } from '../../components/form/SearchInput';
import { PagedList } from '../../components/layout/PagedList';
import { Screen } from '../../components/layout/Screen';
import { FilterBar } from '../../components/ui/FilterBar';
import { IconButton } from '../../components/ui/IconButton';
import { Notice } from '../../components/ui/Notice';
import type { StateMessageProps } from '../../components/ui/StateMessage';
import { VehicleCard } from '../../components/vehicles/VehicleCard';
import { useProfile } from '../../hooks/useProfile';
import { useVehicleList } from '../../hooks/useSavedLists';
import { useSearch } from '../../hooks/useSearch';
import { spacing } from '../../theme';
import type { TabScreenProps, VehicleListFilter } from '../../types/navigation';
import { formatMoney } from '../../utils/money';
import { isStage } from '../../utils/stages';

export function VehiclesScreen({ navigation, route }: TabScreenProps<'Vehicles'>) {
  const { t } = useTranslation();
  const { searchText, setSearchText, searchTerm } = useSearch();
  const filter = route.params?.filter;
  const { canBookPickups } = useProfile().permissions;
  const { statusOptions, stageOptions, unpaidPaise, refetchCounts } = useFilterOptions(searchTerm);
  const vehiclesQuery = useVehicleList({
    search: searchTerm,
    ...(filter === undefined || isStage(filter) ? { stage: filter } : { [filter]: true }),
  });

  const isFiltered = filter !== undefined || searchTerm !== '';
  const hasNoVehicles = !isFiltered && vehiclesQuery.currentData?.pages[0]?.items.length === 0;

  function selectFilter(selectedFilter: VehicleListFilter): void {
    navigation.setParams({ filter: selectedFilter });
  }
  const selection = { value: filter, onChange: selectFilter };

  const emptyState: StateMessageProps = {
    icon: 'car-outline',
    title: t('vehicles.list.emptyTitle'),
    message: t('vehicles.list.emptyMessage'),
    action: {
      label: t('vehicles.list.goToLeads'),
      variant: 'secondary',
      onPress: () => navigation.navigate('Leads'),
    },
  };
  const noMatchState: StateMessageProps = {
    icon: 'search-outline',
    title: t('vehicles.list.noMatchTitle'),
    message: t('vehicles.list.noMatchMessage'),
    action: {
      label: t('common.clearFilters'),
      variant: 'secondary',
      onPress: () => {
        setSearchText('');
        selectFilter(undefined);
      },
    },
  };

  return (
    <Screen
      title={t('common.tabs.Vehicles')}
      headerActions={
        canBookPickups && (
          <IconButton
            icon="calendar-outline"
            label={t('pickups.board.title')}
            onPress={() => navigation.navigate('PickupBoard')}
          />
        )
      }
      headerContent={
        <SearchInput
          placeholder={t('vehicles.list.searchPlaceholder')}
          value={searchText}
          onChangeText={setSearchText}
        />
      }
    >
      {!hasNoVehicles && (
        <FilterBar
          label={t('vehicles.list.statusFilter')}
          options={statusOptions}
          leading={<StageFilter options={stageOptions} {...selection} />}
          {...selection}
        />
      )}
      {filter === 'unpaid' && unpaidPaise ? (
        <View style={styles.unpaidTotal}>
          <Notice
            tone="warning"
            icon="wallet-outline"
            title={t('payments.unpaidTotal', { amount: formatMoney(unpaidPaise) })}
          />
        </View>
      ) : null}
      <PagedList
        query={{ ...vehiclesQuery, refetch: () => Promise.all([vehiclesQuery.refetch(), refetchCounts()]) }}
        renderItem={vehicle => <VehicleCard vehicle={vehicle} showsBalance={filter === 'unpaid'} />}
        emptyState={isFiltered ? noMatchState : emptyState}
        errorTitle={t('vehicles.list.errorTitle')}
        skeleton="vehicleCards"
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  unpaidTotal: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
