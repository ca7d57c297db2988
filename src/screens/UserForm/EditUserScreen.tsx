import { useTranslation } from 'react-i18next';

import { UserForm } from './UserForm';
import { QueryScreen } from '../../components/layout/QueryScreen';
import { useAwaitMutation } from '../../hooks/useAwaitMutation';
import { useGetAccountQuery, useUpdateAccountMutation } from '../../services/accountsApi';
import type { StackScreenProps } from '../../types/navigation';

export function EditUserScreen({ navigation, route }: StackScreenProps<'EditUser'>) {
  const { t } = useTranslation();
  const { userId } = route.params;
  const awaitMutation = useAwaitMutation();
  const accountQuery = useGetAccountQuery({ userId });
  const [updateAccount] = useUpdateAccountMutation();
  return (
    <QueryScreen
      title={t('admin.form.editTitle')}
      errorTitle={t('admin.user.errorTitle')}
      query={accountQuery}
    >
      {account => (
        <UserForm
          title={t('admin.form.editTitle')}
          submitLabel={t('common.saveChanges')}
          account={account}
          onSave={(_fields, accountChanges) =>
            awaitMutation(updateAccount({ userId, accountChanges }), t('admin.form.saved'))
          }
          onSaved={() => navigation.goBack()}
        />
      )}
    </QueryScreen>
  );
}
