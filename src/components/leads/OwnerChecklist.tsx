import { useTranslation } from 'react-i18next';

import { sortLeadOwners } from './sortLeadOwners';
import { useListUsersQuery } from '../../services/usersApi';
import { formatJob } from '../../utils/formatJob';
import { QueryFallback } from '../layout/QueryFallback';
import { Avatar } from '../ui/Avatar';
import { ListCard } from '../ui/Card';
import { SelectableRow } from '../ui/ListRow';

interface OwnerChecklistProps {
  /** Accessible name of the group. */
  label: string;
  ownerIds: string[];
  onChange(ownerIds: string[]): void;
}

/** Renders the active users among whom leads can be shared. */
export function OwnerChecklist({ label, ownerIds, onChange }: OwnerChecklistProps) {
  const { t } = useTranslation();
  const usersQuery = useListUsersQuery();

  function toggleOwner(userId: string): void {
    onChange(ownerIds.includes(userId) ? ownerIds.filter(id => id !== userId) : [...ownerIds, userId]);
  }

  if (!usersQuery.data) {
    return <QueryFallback compact query={usersQuery} errorTitle={t('account.picker.errorTitle')} />;
  }
  return (
    <ListCard role="group" aria-label={label}>
      {sortLeadOwners(usersQuery.data.filter(user => user.active)).map(user => (
        <SelectableRow
          key={user.id}
          role="checkbox"
          leading={<Avatar name={user.name} />}
          title={user.name}
          subtitle={formatJob(user, t)}
          isSelected={ownerIds.includes(user.id)}
          onPress={() => toggleOwner(user.id)}
        />
      ))}
    </ListCard>
  );
}
