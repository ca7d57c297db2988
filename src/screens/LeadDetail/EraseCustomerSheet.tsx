import { useTranslation } from 'react-i18next';

import type { LeadSheetProps } from './types';
import { ConfirmSheet } from '../../components/ui/ConfirmSheet';
import { useAwaitMutation } from '../../hooks/useAwaitMutation';
import { useEraseCustomerMutation } from '../../services/recordsApi';

export function EraseCustomerSheet({ lead, onClose }: LeadSheetProps) {
  const { t } = useTranslation();
  const awaitMutation = useAwaitMutation();
  const [eraseCustomer, { isLoading }] = useEraseCustomerMutation();

  async function confirmErasure(customerId: string): Promise<void> {
    const result = await awaitMutation(eraseCustomer({ customerId }), t('records.erasure.erased'));
    if (result.status === 'sent') {
      onClose();
    }
  }

  return (
    <ConfirmSheet
      isDestructive
      icon="person-remove-outline"
      title={t('records.erasure.title', { name: lead.customerName })}
      message={t('records.erasure.message', { phone: lead.formattedPhone })}
      confirmLabel={t('records.erasure.confirm')}
      isBusy={isLoading}
      onConfirm={() => lead.customerId && confirmErasure(lead.customerId)}
      onClose={onClose}
    />
  );
}
