import { useTranslation } from 'react-i18next';

import type { LeadSheetProps } from './types';
import { ConfirmSheet } from '../../components/ui/ConfirmSheet';
import { useAwaitMutation } from '../../hooks/useAwaitMutation';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useDeleteLeadMutation } from '../../services/leadsApi';

export function DeleteLeadSheet({ lead, onClose }: LeadSheetProps) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const awaitMutation = useAwaitMutation();
  const [deleteLead, { isLoading }] = useDeleteLeadMutation();

  async function confirmDeletion(): Promise<void> {
    const result = await awaitMutation(deleteLead({ leadId: lead.id }), t('leads.delete.deleted'));
    if (result.status === 'sent') {
      onClose();
      navigation.goBack();
    }
  }

  return (
    <ConfirmSheet
      isDestructive
      icon="trash-outline"
      title={t('leads.delete.title')}
      message={t('leads.delete.message')}
      confirmLabel={t('leads.delete.action')}
      isBusy={isLoading}
      onConfirm={confirmDeletion}
      onClose={onClose}
    />
  );
}
