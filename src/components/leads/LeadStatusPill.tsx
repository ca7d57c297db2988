import { useTranslation } from 'react-i18next';

import type { LeadStatus } from '../../services/generated/api';
import type { Tone } from '../../theme';
import { Pill } from '../ui/Pill';

export const LEAD_STATUS_TONES: Record<LeadStatus, Tone> = {
  new: 'info',
  contacted: 'warning',
  interested: 'violet',
  converted: 'success',
  lost: 'neutral',
};

export function LeadStatusPill({ status, isErased }: { status: LeadStatus; isErased?: boolean }) {
  const { t } = useTranslation();
  if (isErased) {
    return <Pill label={t('records.erasure.status')} tone="neutral" />;
  }
  return <Pill label={t(`leads.statuses.${status}`)} tone={LEAD_STATUS_TONES[status]} />;
}
