import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { UserSummary } from '../services/generated/api';
import { useListUsersQuery } from '../services/usersApi';
import { formatJob } from '../utils/formatJob';
import { SearchInput } from './form/SearchInput';
import { QueryFallback } from './layout/QueryFallback';
import { Avatar } from './ui/Avatar';
import { IconCircle } from './ui/IconCircle';
import { SelectableRow } from './ui/ListRow';
import { Sheet } from './ui/Sheet';
import { StateMessage } from './ui/StateMessage';

interface UserPickerSheetProps {
  title: string;
  selectedUserId?: string;
  /** Filters need former staff too; assignments do not. */
  includeInactive?: boolean;
  onSelect(user: UserSummary): void;
  /** Adds an "Anyone" option, which removes a filter. */
  onClear?(): void;
  onClose(): void;
}

export function UserPickerSheet({
  title,
  selectedUserId,
  includeInactive,
  onSelect,
  onClear,
  onClose,
}: UserPickerSheetProps) {
  const { t } = useTranslation();
  const usersQuery = useListUsersQuery();
  const [searchText, setSearchText] = useState('');
  const searchTerm = searchText.trim().toLowerCase();
  const users = usersQuery.data?.filter(
    user => (user.active || includeInactive) && user.name.toLowerCase().includes(searchTerm),
  );

  return (
    <Sheet
      fullHeight
      title={title}
      header={
        <SearchInput
          placeholder={t('account.picker.searchPlaceholder')}
          value={searchText}
          onChangeText={setSearchText}
        />
      }
      onClose={onClose}
    >
      {!users && <QueryFallback compact query={usersQuery} errorTitle={t('account.picker.errorTitle')} />}
      {users?.length === 0 && (
        <StateMessage
          compact
          icon="search-outline"
          title={t('account.picker.noMatchTitle')}
          message={t('account.picker.noMatchMessage')}
        />
      )}
      <View role="radiogroup" aria-label={title}>
        {onClear && users && !searchTerm && (
          <SelectableRow
            leading={<IconCircle icon="people-outline" />}
            title={t('account.picker.anyone')}
            isSelected={!selectedUserId}
            onPress={() => {
              onClose();
              onClear();
            }}
          />
        )}
        {users?.map(user => (
          <SelectableRow
            key={user.id}
            leading={<Avatar name={user.name} tone={user.active ? undefined : 'neutral'} />}
            title={user.name}
            subtitle={user.active ? formatJob(user, t) : t('admin.statuses.inactive')}
            isSelected={user.id === selectedUserId}
            onPress={() => {
              onClose();
              onSelect(user);
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
