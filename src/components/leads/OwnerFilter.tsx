import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useProfile } from '../../hooks/useProfile';
import { useListUsersQuery } from '../../services/usersApi';
import { UserPickerSheet } from '../UserPickerSheet';
import { Field } from '../form/Field';
import { ChipGroup } from '../ui/ChipGroup';

const COLLEAGUE_OPTION = 'colleague';

interface OwnerFilterProps {
  ownerId: string | undefined;
  onChange(ownerId: string | undefined): void;
}

export function OwnerFilter({ ownerId, onChange }: OwnerFilterProps) {
  const { t } = useTranslation();
  const profile = useProfile();
  const { data: users } = useListUsersQuery();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const colleagueId = ownerId === profile.id ? undefined : ownerId;
  const colleague = users?.find(user => user.id === colleagueId);
  const label = t('leads.filters.owner');

  return (
    <Field label={label}>
      <ChipGroup
        label={label}
        options={[
          { value: undefined, label: t('leads.filters.anyone') },
          { value: profile.id, label: t('leads.filters.me') },
          { value: COLLEAGUE_OPTION, label: colleague?.name ?? t('leads.filters.colleague') },
        ]}
        value={colleagueId ? COLLEAGUE_OPTION : ownerId}
        onChange={value => (value === COLLEAGUE_OPTION ? setIsPickerOpen(true) : onChange(value))}
      />
      {isPickerOpen && (
        <UserPickerSheet
          includeInactive
          title={label}
          selectedUserId={ownerId}
          onSelect={user => onChange(user.id)}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Field>
  );
}
