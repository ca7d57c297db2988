import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { UserForm } from './UserForm';
import type { UserFormOutput } from './userSchema';
import { CodeSheet } from '../../components/accounts/CodeSheet';
import { type MutationResult, useAwaitMutation } from '../../hooks/useAwaitMutation';
import { useWriteAttempts } from '../../hooks/useWriteAttempts';
import {
  useGetAccountQuery,
  useInviteUserMutation,
  useIssueAccountCodeMutation,
  useUpdateAccountMutation,
} from '../../services/accountsApi';
import type { CodeDelivery, InviteUserApiResponse } from '../../services/generated/api';
import type { StackScreenProps } from '../../types/navigation';
import { formatJob } from '../../utils/formatJob';
import { joinDetails } from '../../utils/formatting';

export function InviteUserScreen({ navigation }: StackScreenProps<'InviteUser'>) {
  const { t } = useTranslation();
  const awaitMutation = useAwaitMutation();
  const [inviteUser] = useInviteUserMutation();
  const [updateAccount] = useUpdateAccountMutation();
  const [issueAccountCode] = useIssueAccountCodeMutation();
  const [delivery, setDelivery] = useState<CodeDelivery | null>(null);
  const { savedId, attemptWrite } = useWriteAttempts();
  const { currentData: savedAccount } = useGetAccountQuery(savedId ? { userId: savedId } : skipToken);
  const summary =
    savedAccount && joinDetails(savedAccount.name, savedAccount.email, formatJob(savedAccount, t));

  async function saveInvitation(
    fields: UserFormOutput,
    accountChanges: Partial<UserFormOutput>,
  ): Promise<MutationResult<InviteUserApiResponse>> {
    if (!savedId) {
      return attemptWrite(id => awaitMutation(inviteUser({ invitation: { ...fields, id } })));
    }
    const result = await awaitMutation(updateAccount({ userId: savedId, accountChanges }));
    return result.status === 'sent' ? awaitMutation(issueAccountCode({ userId: savedId })) : result;
  }

  function closeScreen(): void {
    setDelivery(null);
    navigation.goBack();
  }

  return (
    <>
      <UserForm
        title={t('admin.users.invite')}
        submitLabel={t('admin.form.invite')}
        earlierAttempt={savedId ? { summary } : undefined}
        onSave={saveInvitation}
        onSaved={response => ('code' in response ? setDelivery(response) : closeScreen())}
      />
      {delivery && <CodeSheet delivery={delivery} onClose={closeScreen} />}
    </>
  );
}
