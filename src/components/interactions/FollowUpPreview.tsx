import { useTranslation } from 'react-i18next';

import { useDateFormatter } from '../../hooks/useDateFormatter';
import { addRuleDelay } from '../../redux/sendQueue/leadProgress';
import type { Outcome } from '../../services/generated/api';
import { useListFollowUpRulesQuery } from '../../services/leadsApi';
import { Notice } from '../ui/Notice';

interface FollowUpPreviewProps {
  outcome: Outcome | null;
  callbackAt: Date | null;
}

/** Renders the follow-up that the server will set for this outcome. */
export function FollowUpPreview({ outcome, callbackAt }: FollowUpPreviewProps) {
  const { t } = useTranslation();
  const dates = useDateFormatter();
  const { data: rules } = useListFollowUpRulesQuery();
  if (!rules || !outcome) {
    return null;
  }
  const followUpAt = (outcome === 'callback' && callbackAt) || addRuleDelay(rules, outcome, dates.now);
  return followUpAt ? (
    <Notice
      tone="info"
      icon="alarm-outline"
      title={t('interactions.nextFollowUp', { time: dates.formatDayAndTime(followUpAt) })}
    />
  ) : (
    <Notice tone="neutral" icon="notifications-off-outline" title={t('interactions.noFollowUp')} />
  );
}
