import { useTranslation } from 'react-i18next';

import { useDateFormatter } from '../../hooks/useDateFormatter';
import type { LeadSummary } from '../../services/generated/api';
import { IconLabel } from '../ui/IconLabel';

interface FollowUpLabelProps {
  lead: LeadSummary;
  /** Names the event before its time, as in "Follow-up: Today, 2:00 pm". */
  withPrefix?: boolean;
}

/** Renders the next follow-up of an open lead, or the day on which the lead was converted or lost. */
export function FollowUpLabel({ lead, withPrefix }: FollowUpLabelProps) {
  const { t } = useTranslation();
  const dates = useDateFormatter();
  const { nextFollowUpAt, resolvedAt } = lead;
  if (resolvedAt) {
    const day = dates.formatDay(resolvedAt);
    const status = t(`leads.statuses.${lead.status}`);
    return (
      <IconLabel icon="flag-outline" label={withPrefix ? t('leads.detail.resolved', { status, day }) : day} />
    );
  }
  if (!nextFollowUpAt) {
    return <IconLabel icon="alarm-outline" label={t('leads.noFollowUp')} />;
  }
  const isLate = dates.isPast(nextFollowUpAt);
  const time = isLate
    ? t('dates.late', { duration: dates.formatElapsed(nextFollowUpAt) })
    : dates.formatDayAndTime(nextFollowUpAt);
  return (
    <IconLabel
      icon="alarm-outline"
      label={withPrefix ? t('leads.detail.followUp', { time }) : time}
      color={isLate ? 'danger' : 'neutral'}
    />
  );
}
