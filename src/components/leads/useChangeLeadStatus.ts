import { useTranslation } from 'react-i18next';

import { useSubmitWrite } from '../../hooks/useSubmitWrite';
import type { LeadDetail, LeadStatusUpdate } from '../../services/generated/api';

export function useChangeLeadStatus({ id: leadId, revision }: LeadDetail) {
  const { t } = useTranslation();
  const submitWrite = useSubmitWrite();
  return (body: Pick<LeadStatusUpdate, 'status' | 'lostReason'>) =>
    submitWrite(
      { type: 'changeLeadStatus', leadId, body: { ...body, expectedRevision: revision } },
      t('leads.status.changed', { status: t(`leads.statuses.${body.status}`) }),
    );
}
