import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { Button } from '../../components/ui/Button';
import { ListCard } from '../../components/ui/Card';
import { IconCircle } from '../../components/ui/IconCircle';
import { ListRow } from '../../components/ui/ListRow';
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
            <ListRow
              leading={<IconCircle icon="alarm-outline" size={36} />}
              title={t('leadImport.result.firstFollowUp')}
              subtitle={dates.formatDayAndTime(firstFollowUpAt)}
            />
          )}
          {lastFollowUpAt && lastFollowUpAt !== firstFollowUpAt && (
            <ListRow
              leading={<IconCircle icon="calendar-outline" size={36} />}
              title={t('leadImport.result.lastFollowUp')}
              subtitle={dates.formatDayAndTime(lastFollowUpAt)}
            />
          )}
          <ListRow
            leading={
              <IconCircle icon="copy-outline" tone={duplicateCount ? 'warning' : 'neutral'} size={36} />
            }
            title={t('leadImport.result.duplicates')}
            trailing={<Text variant="subheading">{formatNumber(duplicateCount)}</Text>}
          />
          <ListRow
            leading={
              <IconCircle icon="alert-circle-outline" tone={invalidCount ? 'danger' : 'neutral'} size={36} />
            }
            title={t('leadImport.result.invalid')}
            trailing={<Text variant="subheading">{formatNumber(invalidCount)}</Text>}
          />
        </ListCard>
      </ScrollBody>
    </Screen>
  );
}
