import { useShareFile } from '../../hooks/useShareFile';
import { useExportReceiptMutation } from '../../services/recordsApi';

export function useShareReceipt(vehicleId: string) {
  const shareFile = useShareFile();
  const [requestFile, { isLoading }] = useExportReceiptMutation();
  return { isPreparing: isLoading, shareReceipt: () => shareFile(requestFile({ vehicleId })) };
}
