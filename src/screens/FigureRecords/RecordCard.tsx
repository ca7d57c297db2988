import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PlateRow } from '../../components/SubjectCard';
import { LeadStatusPill } from '../../components/leads/LeadStatusPill';
import { formatDueTime } from '../../components/tasks/dueTimes';
import { Card, Divider } from '../../components/ui/Card';
import { Pill } from '../../components/ui/Pill';
import { SplitRow } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import type { FigureRecord, MetricUnit } from '../../services/generated/api';
import { spacing } from '../../theme';
import { formatCustomerName, formatTaskTitle } from '../../utils/formatNames';
import { formatMakeAndModel, joinDetails } from '../../utils/formatting';
import { formatMetricValue } from '../../utils/metrics';

interface RecordProps {
  record: FigureRecord;
  unit: MetricUnit;
}

/** Renders what the record contributes to its figure. */
function RecordResult({ record, unit }: RecordProps) {
  const { t } = useTranslation();
  const { value = null, enteredStage, interactionType, outcome, lead } = record;
  if (record.task) {
    return record.isOnTime ? (
      <Pill tone="success" label={t('dashboard.records.onTime')} />
    ) : (
      <Pill tone="danger" label={t('dashboard.records.late')} />
    );
  }
  if (value !== null) {
    const valueText = formatMetricValue(value, unit);
    return (
      <Text variant="bodyStrong" color="primary">
        {unit === 'days' ? t('dashboard.records.days', { value: valueText }) : valueText}
      </Text>
    );
  }
  if (enteredStage) {
    return <Pill tone="info" label={t(`stages.names.${enteredStage}`)} />;
  }
  if (interactionType) {
    const outcomeText = outcome && t(`interactions.outcomes.${outcome}`);
    return <Pill tone="info" label={joinDetails(t(`interactions.types.${interactionType}`), outcomeText)} />;
  }
  return lead && !record.vehicleId ? <LeadStatusPill status={lead.status} /> : null;
}

export function RecordCard({ record, unit, showsUser }: RecordProps & { showsUser: boolean }) {
  const { t } = useTranslation();
  const dates = useDateFormatter();
  const navigation = useStackNavigation();
  const { lead, task, vehicleId, occurredAt } = record;

  function openRecord(): void {
    if (task) {
      navigation.navigate('TaskDetail', { taskId: task.id });
    } else if (vehicleId) {
      navigation.navigate(unit === 'paise' ? 'Payments' : 'VehicleDetail', { vehicleId });
    } else if (lead) {
      navigation.navigate('LeadDetail', { leadId: lead.id });
    }
  }

  return (
    <Card onPress={openRecord} style={styles.card}>
      {task && <Text variant="bodyStrong">{formatTaskTitle(task, t)}</Text>}
      {lead && (
        <PlateRow
          title={formatCustomerName(lead, t)}
          subtitle={formatMakeAndModel(lead)}
          registrationNumber={lead.registrationNumber}
        />
      )}
      <Divider />
      <SplitRow>
        <Text variant="small" color="neutral">
          {task
            ? formatDueTime({ dueAt: occurredAt }, dates, t)
            : joinDetails(dates.formatDay(occurredAt), showsUser && record.userName)}
        </Text>
        <RecordResult record={record} unit={unit} />
      </SplitRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingVertical: spacing.md },
});
