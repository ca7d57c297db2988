import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { Button } from '../../components/ui/Button';
import { ListCard } from '../../components/ui/Card';
import { IconRow } from '../../components/ui/ListRow';
import { StateMessage } from '../../components/ui/StateMessage';
import { Text } from '../../components/ui/Text';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import type { ImportResult } from '../../services/generated/api';
import { formatCount, formatNumber } from '../../utils/formatting';

const COUNT_ROWS = [
  { name: 'lostCount', icon: 'flag-outline', tone: 'neutral' },
  { name: 'importedBeforeCount', icon: 'time-outline', tone: 'neutral' },
  { name: 'duplicateCount', icon: 'copy-outline', tone: 'warning' },
  { name: 'wonCount', icon: 'trophy-outline', tone: 'neutral' },
  { name: 'invalidCount', icon: 'alert-circle-outline', tone: 'danger' },
] as const;

interface ResultStepProps {
  result: ImportResult;
  onViewLeads(): void;
}

export function ResultStep({ result, onViewLeads }: ResultStepProps) {
  const { t } = useTranslation();
  const dates = useDateFormatter();
  const { importedCount, firstFollowUpAt, lastFollowUpAt } = result;
  const countRows = COUNT_ROWS.filter(({ name }) => result[name] > 0 || name === 'invalidCount');
  return (
    <Screen
      title={t('leadImport.title')}
      footer={<Button fill label={t('leadImport.result.viewLeads')} onPress={onViewLeads} />}
    >
      <ScrollBody>
        <StateMessage
          compact
          icon="checkmark-done"
          tone="success"
          title={t('leadImport.result.title', formatCount(importedCount))}
          message={t(importedCount > 0 ? 'leadImport.result.message' : 'leadImport.result.nothingAdded')}
        />
        <ListCard>
          {firstFollowUpAt && (
            <IconRow
              icon="alarm-outline"
              title={t('leadImport.result.firstFollowUp')}
              subtitle={dates.formatDayAndTime(firstFollowUpAt)}
            />
          )}
          {lastFollowUpAt && lastFollowUpAt !== firstFollowUpAt && (
            <IconRow
              icon="calendar-outline"
              title={t('leadImport.result.lastFollowUp')}
              subtitle={dates.formatDayAndTime(lastFollowUpAt)}
            />
          )}
          {countRows.map(({ name, icon, tone }) => (
            <IconRow
              key={name}
              icon={icon}
              tone={result[name] > 0 ? tone : 'neutral'}
              title={t(`leadImport.result.${name}`)}
              trailing={<Text variant="subheading">{formatNumber(result[name])}</Text>}
            />
          ))}
        </ListCard>
      </ScrollBody>
    </Screen>
  );
}
