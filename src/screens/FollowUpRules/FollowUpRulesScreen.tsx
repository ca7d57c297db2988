import { useTranslation } from 'react-i18next';

import { RuleRow } from './RuleRow';
import { QueryScreen } from '../../components/layout/QueryScreen';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { ListCard } from '../../components/ui/Card';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { Text } from '../../components/ui/Text';
import type { FollowUpRuleFields, Outcome } from '../../services/generated/api';
import { zOutcome } from '../../services/generated/zod.gen';
import { useListFollowUpRulesQuery } from '../../services/leadsApi';

const DEFAULT_DELAY_HOURS = 24;

/** Returns the outcome's rule, or an inactive one if none is stored. */
function findRule(rules: FollowUpRuleFields[], onOutcome: Outcome | null): FollowUpRuleFields {
  return (
    rules.find(rule => rule.onOutcome === onOutcome) ?? {
      onOutcome,
      delayHours: DEFAULT_DELAY_HOURS,
      active: false,
    }
  );
}

export function FollowUpRulesScreen() {
  const { t } = useTranslation();
  const rulesQuery = useListFollowUpRulesQuery();
  const title = t('account.more.followUpRules');
  return (
    <QueryScreen
      title={title}
      errorTitle={t('admin.rules.errorTitle')}
      skeleton="sections"
      query={rulesQuery}
    >
      {rules => (
        <Screen title={title}>
          <ScrollBody query={rulesQuery}>
            <SectionTitle title={t('admin.rules.newLeadSection')} />
            <ListCard>
              <RuleRow rule={findRule(rules, null)} />
            </ListCard>
            <SectionTitle title={t('admin.rules.outcomeSection')} />
            <ListCard>
              {zOutcome.options.map(outcome => (
                <RuleRow key={outcome} rule={findRule(rules, outcome)} />
              ))}
            </ListCard>
            <Text variant="small" color="neutral">
              {t('admin.rules.intro')}
            </Text>
          </ScrollBody>
        </Screen>
      )}
    </QueryScreen>
  );
}
