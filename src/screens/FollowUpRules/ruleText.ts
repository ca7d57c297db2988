import type { TFunction } from 'i18next';

import type { FollowUpRuleFields } from '../../services/generated/api';

const HOURS_PER_DAY = 24;

export function formatDelay(delayHours: number, t: TFunction): string {
  return delayHours % HOURS_PER_DAY === 0
    ? t('dates.days', { count: delayHours / HOURS_PER_DAY })
    : t('dates.hours', { count: delayHours });
}

export function getRuleTitle({ onOutcome }: FollowUpRuleFields, t: TFunction): string {
  return onOutcome ? t(`interactions.outcomes.${onOutcome}`) : t('admin.rules.firstFollowUp');
}
