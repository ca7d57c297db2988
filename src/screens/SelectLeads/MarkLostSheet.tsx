import { useTranslation } from 'react-i18next';

import type { BulkSheetProps } from './types';
import { useBulkWrite } from './useBulkWrite';
import { ReasonSheet } from '../../components/form/ReasonSheet';
import { useMarkLeadsLostMutation } from '../../services/bulkLeadsApi';
import { formatCount } from '../../utils/formatting';

export function MarkLostSheet({ leadIds, onApplied, onClose }: BulkSheetProps) {
  const { t } = useTranslation();
  const [markLeadsLost] = useMarkLeadsLostMutation();
  const { submitBulkWrite, earlierAttempt } = useBulkWrite('bulk.lost.done', onApplied);
  return (
    <ReasonSheet
      title={t('bulk.lost.title', formatCount(leadIds.length))}
      message={t('bulk.lost.message')}
      suggestions={Object.values(t('leads.status.lostReasons', { returnObjects: true }))}
      submitLabel={t('leads.status.markAsLost')}
      earlierAttempt={earlierAttempt}
      onSubmit={lostReason => submitBulkWrite(id => markLeadsLost({ bulkLoss: { id, leadIds, lostReason } }))}
      onClose={onClose}
    />
  );
}
