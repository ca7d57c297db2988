import { useTranslation } from 'react-i18next';

import { useSubmitWrite } from '../../hooks/useSubmitWrite';
import type { LeadStatusUpdate } from '../../services/generated/api';

export function useChangeLeadStatus(leadId: string) {
  const { t } = useTranslation();
  const submitWrite = useSubmitWrite();
  return (body: Pick<LeadStatusUpdate, 'status' | 'lostReason'>) =>
    submitWrite(
      { type: 'changeLeadStatus', leadId, body },
      t('leads.status.changed', { status: t(`leads.statuses.${body.status}`) }),
    );
}
