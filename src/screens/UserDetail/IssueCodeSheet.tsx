import { useTranslation } from 'react-i18next';

import type { AccountSheetProps } from './types';
import { CodeSheet } from '../../components/accounts/CodeSheet';
import { ConfirmSheet } from '../../components/ui/ConfirmSheet';
import { useAwaitMutation } from '../../hooks/useAwaitMutation';
import { useIssueAccountCodeMutation } from '../../services/accountsApi';

export function IssueCodeSheet({ account, onClose }: AccountSheetProps) {
  const { t } = useTranslation();
  const awaitMutation = useAwaitMutation();
  const [issueAccountCode, { data: delivery, isLoading }] = useIssueAccountCodeMutation();
  if (delivery) {
    return <CodeSheet delivery={delivery} onClose={onClose} />;
  }
  return (
    <ConfirmSheet
      icon="key-outline"
      title={t('admin.user.issueTitle')}
      message={t('admin.user.issueMessage', { name: account.name })}
      confirmLabel={t('admin.user.issue')}
      isBusy={isLoading}
      onConfirm={() => awaitMutation(issueAccountCode({ userId: account.id }))}
      onClose={onClose}
    />
  );
}
