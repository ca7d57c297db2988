import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AssignSheet } from './AssignSheet';
import { MarkLostSheet } from './MarkLostSheet';
import type { BulkActionProps } from './types';
import { Button } from '../../components/ui/Button';
import { Row } from '../../components/ui/Stack';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useShareFile } from '../../hooks/useShareFile';
import { useExportLeadsMutation } from '../../services/bulkLeadsApi';

export function BulkActions(actionProps: BulkActionProps) {
  const { t } = useTranslation();
  const shareFile = useShareFile();
  const compact = useHasLargeText();
  const [exportLeads, { isLoading: isExporting }] = useExportLeadsMutation();
  const [openSheet, setOpenSheet] = useState<'assign' | 'markLost' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  return (
    <Row fill gap="sm">
      <Button
        fill
        compact={compact}
        variant="secondary"
        label={t('bulk.export')}
        isBusy={isExporting}
        onPress={() => shareFile(exportLeads({ leadSelection: { leadIds: actionProps.leadIds } }))}
      />
      <Button
        fill
        compact={compact}
        variant="secondary"
        label={t('bulk.lost.action')}
        onPress={() => setOpenSheet('markLost')}
      />
      <Button fill compact={compact} label={t('bulk.assign.action')} onPress={() => setOpenSheet('assign')} />
      {openSheet === 'assign' && <AssignSheet {...actionProps} onClose={closeSheet} />}
      {openSheet === 'markLost' && <MarkLostSheet {...actionProps} onClose={closeSheet} />}
    </Row>
  );
}
