import { useShareFile } from '../../hooks/useShareFile';
import type { NamedReport } from '../../services/generated/api';
import { useExportReportMutation } from '../../services/reportsApi';

export function useReportExport(namedReport: NamedReport) {
  const shareFile = useShareFile();
  const [requestFile, { isLoading: isExporting }] = useExportReportMutation();
  return { exportReport: () => shareFile(requestFile({ namedReport })), isExporting };
}
