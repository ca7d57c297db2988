import { useTranslation } from 'react-i18next';

import { useChangeLeadStatus } from './useChangeLeadStatus';
import { ReasonSheet } from '../form/ReasonSheet';

export function LostReasonSheet({ leadId, onClose }: { leadId: string; onClose(): void }) {
  const { t } = useTranslation();
  const changeStatus = useChangeLeadStatus(leadId);
  return (
    <ReasonSheet
      title={t('leads.status.lostTitle')}
      suggestions={Object.values(t('leads.status.lostReasons', { returnObjects: true }))}
      submitLabel={t('leads.status.markAsLost')}
      onSubmit={lostReason => changeStatus({ status: 'lost', lostReason })}
      onClose={onClose}
    />
  );
}
