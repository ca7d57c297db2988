import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/ui/IconButton';
import { useShareFile } from '../../hooks/useShareFile';
import { useToast } from '../../hooks/useToast';
import type { DateRange } from '../../services/generated/api';
import { useExportMassFlowMutation } from '../../services/materialsApi';

export function ExportButton({ range }: { range: DateRange }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const shareFile = useShareFile();
  const [exportMassFlow, { isLoading }] = useExportMassFlowMutation();

  function shareWorksheet(): void {
    showToast({ type: 'info', text: t('reports.result.exporting') });
    if (!isLoading) {
      shareFile(exportMassFlow({ requestedRange: range }));
    }
  }

  return <IconButton icon="share-outline" label={t('materials.export.action')} onPress={shareWorksheet} />;
}
