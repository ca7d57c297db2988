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

export function LeadStatusPill({ status }: { status: LeadStatus }) {
  const { t } = useTranslation();
  return <Pill label={t(`leads.statuses.${status}`)} tone={LEAD_STATUS_TONES[status]} />;
}
