import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../../components/ui/ConfirmSheet';
import { useAwaitMutation } from '../../hooks/useAwaitMutation';
import type { SavedReportDetail } from '../../services/generated/api';
import { useDeleteSavedReportMutation } from '../../services/reportsApi';

export function DeleteReportSheet({ report, onClose }: { report: SavedReportDetail; onClose(): void }) {
  const { t } = useTranslation();
  const awaitMutation = useAwaitMutation();
  const [deleteReport, { isLoading }] = useDeleteSavedReportMutation();

  async function confirmDeletion(): Promise<void> {
    const result = await awaitMutation(deleteReport({ reportId: report.id }), t('reports.list.deleted'));
    if (result.status === 'sent') {
      onClose();
    }
  }

  return (
    <ConfirmSheet
      isDestructive
      icon="trash-outline"
      title={t('reports.list.deleteTitle')}
      message={t('reports.list.deleteMessage', { name: report.name })}
      confirmLabel={t('common.delete')}
      isBusy={isLoading}
      onConfirm={confirmDeletion}
      onClose={onClose}
    />
  );
}
