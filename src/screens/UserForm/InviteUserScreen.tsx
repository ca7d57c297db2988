import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { UserForm } from './UserForm';
import { CodeSheet } from '../../components/accounts/CodeSheet';
import { useAwaitMutation } from '../../hooks/useAwaitMutation';
import { useInviteUserMutation } from '../../services/accountsApi';
import type { CodeDelivery } from '../../services/generated/api';
import type { StackScreenProps } from '../../types/navigation';

export function InviteUserScreen({ navigation }: StackScreenProps<'InviteUser'>) {
  const { t } = useTranslation();
  const awaitMutation = useAwaitMutation();
  const [inviteUser] = useInviteUserMutation();
  const [delivery, setDelivery] = useState<CodeDelivery | null>(null);

  function closeScreen(): void {
    setDelivery(null);
    navigation.goBack();
  }

  return (
    <>
      <UserForm<CodeDelivery>
        title={t('admin.users.invite')}
        submitLabel={t('admin.form.invite')}
        onSave={accountFields => awaitMutation(inviteUser({ accountFields }))}
        onSaved={setDelivery}
      />
      {delivery && <CodeSheet delivery={delivery} onClose={closeScreen} />}
    </>
  );
}
