import type { TFunction } from 'i18next';

import type { FollowUpRuleFields } from '../../services/generated/api';

const HOURS_PER_DAY = 24;

function toLargestUnit(hours: number): { unit: 'hours' | 'days'; count: number } {
  return hours % HOURS_PER_DAY === 0
    ? { unit: 'days', count: hours / HOURS_PER_DAY }
    : { unit: 'hours', count: hours };
}

export function formatDelay(delayHours: number, t: TFunction): string {
  const { unit, count } = toLargestUnit(delayHours);
  return t(`dates.${unit}`, { count });
}

export function describeRule({ active, delayHours }: FollowUpRuleFields, t: TFunction): string {
  const { unit, count } = toLargestUnit(delayHours);
  return active ? t(`admin.rules.after.${unit}`, { count }) : t('admin.rules.none');
}

export function getRuleTitle({ onOutcome }: FollowUpRuleFields, t: TFunction): string {
  return onOutcome ? t(`interactions.outcomes.${onOutcome}`) : t('admin.rules.firstFollowUp');
}
