import { useTranslation } from 'react-i18next';

import type { AccountSheetProps } from './types';
import { ConfirmSheet } from '../../components/ui/ConfirmSheet';
import { useAwaitMutation } from '../../hooks/useAwaitMutation';
import { useActivateUserMutation } from '../../services/accountsApi';

export function ActivateSheet({ account, onClose }: AccountSheetProps) {
  const { t } = useTranslation();
  const awaitMutation = useAwaitMutation();
  const [activateUser, { isLoading }] = useActivateUserMutation();

  async function handleConfirm(): Promise<void> {
    const result = await awaitMutation(activateUser({ userId: account.id }), t('admin.user.activated'));
    if (result.status === 'sent') {
      onClose();
    }
  }

  return (
    <ConfirmSheet
      icon="lock-open-outline"
      title={t('admin.user.activateTitle', { name: account.name })}
      message={t('admin.user.activateMessage')}
      confirmLabel={t('admin.user.activate')}
      isBusy={isLoading}
      onConfirm={handleConfirm}
      onClose={onClose}
    />
  );
}
