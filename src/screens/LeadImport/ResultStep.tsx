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
import { formatNumber } from '../../utils/formatting';

interface ResultStepProps {
  result: ImportResult;
  onViewLeads(): void;
}

export function ResultStep({ result, onViewLeads }: ResultStepProps) {
  const { t } = useTranslation();
  const dates = useDateFormatter();
  const { importedCount, duplicateCount, invalidCount, firstFollowUpAt, lastFollowUpAt } = result;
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
          title={t('leadImport.result.title', {
            count: importedCount,
            formattedCount: formatNumber(importedCount),
          })}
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
          <IconRow
            icon="copy-outline"
            tone={duplicateCount ? 'warning' : 'neutral'}
            title={t('leadImport.result.duplicates')}
            trailing={<Text variant="subheading">{formatNumber(duplicateCount)}</Text>}
          />
          <IconRow
            icon="alert-circle-outline"
            tone={invalidCount ? 'danger' : 'neutral'}
            title={t('leadImport.result.invalid')}
            trailing={<Text variant="subheading">{formatNumber(invalidCount)}</Text>}
          />
        </ListCard>
      </ScrollBody>
    </Screen>
  );
}
