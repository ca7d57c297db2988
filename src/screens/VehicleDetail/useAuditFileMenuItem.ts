import { useTranslation } from 'react-i18next';

import type { MenuRowProps } from '../../components/ui/ListRow';
import { useProfile } from '../../hooks/useProfile';
import { useShareFile } from '../../hooks/useShareFile';
import { useToast } from '../../hooks/useToast';
import { useExportAuditFileMutation } from '../../services/recordsApi';

export function useAuditFileMenuItem(vehicleId: string): MenuRowProps | false {
  const { t } = useTranslation();
  const { permissions } = useProfile();
  const showToast = useToast();
  const shareFile = useShareFile();
  const [requestFile, { isLoading }] = useExportAuditFileMutation();

  function shareAuditFile(): void {
    showToast({ type: 'info', text: t('records.auditFile.preparing') });
    if (!isLoading) {
      shareFile(requestFile({ vehicleId }));
    }
  }

  return (
    permissions.canExportRecords && {
      icon: 'share-outline',
      title: t('records.auditFile.action'),
      subtitle: t(isLoading ? 'records.auditFile.preparing' : 'records.auditFile.description'),
      onPress: shareAuditFile,
    }
  );
}
