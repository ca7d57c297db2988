import { useShareFile } from '../../hooks/useShareFile';
import { useAppDispatch } from '../../redux/hooks';
import type { ReportDefinition } from '../../services/generated/api';
import { reportsApi, useExportReportMutation } from '../../services/reportsApi';

export function useReportExport(definition: ReportDefinition, name: string) {
  const dispatch = useAppDispatch();
  const shareFile = useShareFile();
  const [requestFile, { isLoading: isExporting }] = useExportReportMutation();

  async function exportReport(): Promise<void> {
    const request = requestFile({ namedReport: { ...definition, name } });
    const { data } = await request;
    if (data) {
      // The file is newer than the displayed result, which must show the same figures.
      dispatch(reportsApi.util.upsertQueryData('getReportResult', definition, data.result));
    }
    await shareFile(request);
  }

  return { exportReport, isExporting };
}
