import { useTranslation } from 'react-i18next';

import { useFormWrite } from '../../hooks/useFormWrite';
import type { LeadDetail } from '../../services/generated/api';
import { ReasonSheet } from '../form/ReasonSheet';

interface LostReasonSheetProps {
  leadId: string;
  /** Absent when the sheet opens from a list, whose rows have no `revision`. */
  lead?: LeadDetail;
  onClose(): void;
}

export function LostReasonSheet({ leadId, lead, onClose }: LostReasonSheetProps) {
  const { t } = useTranslation();
  const { savedId, submitFormWrite, sendLater } = useFormWrite();
  const expectedRevision = lead?.revision;

  return (
    <ReasonSheet
      title={t('leads.status.lostTitle')}
      suggestions={Object.values(t('leads.status.lostReasons', { returnObjects: true }))}
      submitLabel={t('leads.status.markAsLost')}
      earlierAttempt={savedId ? { summary: lead?.lostReason } : undefined}
      sendLater={sendLater}
      onSubmit={lostReason =>
        submitFormWrite(
          { type: 'changeLeadStatus', leadId, body: { status: 'lost', lostReason, expectedRevision } },
          t('leads.status.changed', { status: t('leads.statuses.lost') }),
        )
      }
      onClose={onClose}
    />
  );
}
