import { useTranslation } from 'react-i18next';

import { ResultSections } from './ResultSections';
import { useSearchResults } from './useSearchResults';
import { SearchInput } from '../../components/form/SearchInput';
import { useCustomerCall } from '../../components/interactions/useCustomerCall';
import { QueryFallback } from '../../components/layout/QueryFallback';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { StateMessage } from '../../components/ui/StateMessage';
import { useSearch } from '../../hooks/useSearch';
import type { StackScreenProps } from '../../types/navigation';
import { phoneSchema } from '../../utils/validation';

// One character matches most records, and no index can serve it.
const MIN_SEARCH_LENGTH = 2;

export function SearchScreen({ navigation }: StackScreenProps<'Search'>) {
  const { t } = useTranslation();
  const { searchText, setSearchText, searchTerm } = useSearch();
  const { callCustomer, interactionSheet } = useCustomerCall();
  const isSearching = searchTerm.length >= MIN_SEARCH_LENGTH;
  const { query: searchQuery, results } = useSearchResults(searchTerm, isSearching);

  function renderContent() {
    if (!isSearching) {
      return (
        <StateMessage
          icon="search-outline"
          title={t('search.startTitle')}
          message={t('search.startMessage')}
        />
      );
    }
    if (!results) {
      return (
        <QueryFallback query={searchQuery} errorTitle={t('search.errorTitle')} skeleton="vehicleCards" />
      );
    }
    if (results.vehicles.length + results.leads.length + results.tasks.length > 0) {
      return <ResultSections results={results} searchTerm={searchTerm} onCall={callCustomer} />;
    }
    return (
      <StateMessage
        icon="search-outline"
        title={t('search.noMatchTitle')}
        message={t('leads.list.noMatchMessage')}
        action={{
          label: t('leads.list.add'),
          icon: 'add',
          onPress: () => navigation.navigate('NewLead', { phone: phoneSchema.safeParse(searchTerm).data }),
        }}
      />
    );
  }

  return (
    <Screen
      title={t('search.title')}
      headerContent={
        <SearchInput
          autoFocus
          placeholder={t('search.placeholder')}
          value={searchText}
          onChangeText={setSearchText}
        />
      }
    >
      <ScrollBody query={results && searchQuery}>{renderContent()}</ScrollBody>
      {interactionSheet}
    </Screen>
  );
}
