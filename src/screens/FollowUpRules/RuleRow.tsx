import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RuleSheet } from './RuleSheet';
import { describeRule, getRuleTitle } from './ruleText';
import type { IconName } from '../../components/ui/Icon';
import { MenuRow } from '../../components/ui/ListRow';
import { Pill } from '../../components/ui/Pill';
import type { FollowUpRuleFields, Outcome } from '../../services/generated/api';

const OUTCOME_ICONS: Record<Outcome, IconName> = {
  reached: 'chatbubbles-outline',
  no_answer: 'call-outline',
  callback: 'time-outline',
  not_interested: 'close-circle-outline',
};

export function RuleRow({ rule }: { rule: FollowUpRuleFields }) {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <MenuRow
        icon={rule.onOutcome ? OUTCOME_ICONS[rule.onOutcome] : 'person-add-outline'}
        title={getRuleTitle(rule, t)}
        subtitle={describeRule(rule, t)}
        trailing={
          rule.active ? (
            <Pill tone="success" label={t('admin.rules.on')} />
          ) : (
            <Pill tone="neutral" label={t('admin.rules.off')} />
          )
        }
        onPress={() => setIsEditing(true)}
      />
      {isEditing && <RuleSheet rule={rule} onClose={() => setIsEditing(false)} />}
    </>
  );
}
