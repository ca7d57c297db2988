import { useTranslation } from 'react-i18next';

import { useAwaitMutation } from '../../hooks/useAwaitMutation';
import { useToast } from '../../hooks/useToast';
import { usePlatform } from '../../platform/PlatformContext';
import type { NamedReport } from '../../services/generated/api';
import { useExportReportMutation } from '../../services/reportsApi';

export function useReportExport(namedReport: NamedReport) {
  const { t } = useTranslation();
  const { shareSheet } = usePlatform();
  const showToast = useToast();
  const awaitMutation = useAwaitMutation();
  const [requestFile, { isLoading: isExporting }] = useExportReportMutation();

  async function exportReport(): Promise<void> {
    const result = await awaitMutation(requestFile({ namedReport }));
    if (result.status === 'sent') {
      await shareSheet
        .shareFile(result.data)
        .catch(() => showToast({ type: 'error', text: t('reports.result.shareFailed') }));
    }
  }

  return { exportReport, isExporting };
}
