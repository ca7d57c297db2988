import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountRow } from './AccountRow';
import { matchesSearch } from './matchesSearch';
import { SearchInput } from '../../components/form/SearchInput';
import { isUnavailable, QueryFallback } from '../../components/layout/QueryFallback';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { Button } from '../../components/ui/Button';
import { ListCard } from '../../components/ui/Card';
import { FilterBar } from '../../components/ui/FilterBar';
import { StateMessage } from '../../components/ui/StateMessage';
import { useListAccountsQuery } from '../../services/accountsApi';
import type { AccountStatus } from '../../services/generated/api';
import { zAccountStatus } from '../../services/generated/zod.gen';
import type { StackScreenProps } from '../../types/navigation';

export function UsersScreen({ navigation }: StackScreenProps<'Users'>) {
  const { t } = useTranslation();
  const accountsQuery = useListAccountsQuery();
  const [searchText, setSearchText] = useState('');
  const [status, setStatus] = useState<AccountStatus>();

  const accounts = isUnavailable(accountsQuery) ? undefined : accountsQuery.data;
  const matchingAccounts = (accounts ?? []).filter(
    account =>
      (!status || account.status === status) &&
      matchesSearch(account, t(`account.roles.${account.role}`), searchText),
  );
  const statusOptions = [
    { value: undefined, label: t('common.all') },
    ...zAccountStatus.options.map(value => ({ value, label: t(`admin.statuses.${value}`) })),
  ];

  function clearFilters(): void {
    setSearchText('');
    setStatus(undefined);
  }

  return (
    <Screen
      title={t('account.more.users')}
      headerContent={
        <SearchInput
          placeholder={t('admin.users.searchPlaceholder')}
          value={searchText}
          onChangeText={setSearchText}
        />
      }
      footer={
        <Button
          fill
          icon="person-add-outline"
          label={t('admin.users.invite')}
          onPress={() => navigation.navigate('InviteUser')}
        />
      }
    >
      <FilterBar
        label={t('admin.users.status')}
        options={statusOptions}
        value={status}
        onChange={setStatus}
      />
      <ScrollBody query={accounts && accountsQuery}>
        {!accounts && (
          <QueryFallback query={accountsQuery} errorTitle={t('admin.users.errorTitle')} skeleton="rows" />
        )}
        {accounts && matchingAccounts.length === 0 && (
          <StateMessage
            icon="search-outline"
            title={t('account.picker.noMatchTitle')}
            message={t('admin.users.noMatchMessage')}
            action={{ label: t('common.clearFilters'), variant: 'secondary', onPress: clearFilters }}
          />
        )}
        {matchingAccounts.length > 0 && (
          <ListCard>
            {matchingAccounts.map(account => (
              <AccountRow key={account.id} account={account} />
            ))}
          </ListCard>
        )}
        {accounts?.length === 1 && matchingAccounts.length === 1 && (
          <StateMessage
            compact
            icon="people-outline"
            title={t('admin.users.aloneTitle')}
            message={t('admin.users.aloneMessage')}
          />
        )}
      </ScrollBody>
    </Screen>
  );
}
