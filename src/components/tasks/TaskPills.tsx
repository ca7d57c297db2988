import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getDueGroup } from './dueTimes';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { usePendingTaskState } from '../../hooks/usePendingStatus';
import type { TaskStatus, TaskSummary } from '../../services/generated/api';
import type { Tone } from '../../theme';
import { PendingPill } from '../sendQueue/PendingPill';
import { Pill } from '../ui/Pill';
import { Row } from '../ui/Stack';

const STATUS_TONES: Record<TaskStatus, Tone> = {
  open: 'neutral',
  in_progress: 'info',
  done: 'success',
  cancelled: 'neutral',
};

interface TaskPillsProps {
  task: TaskSummary;
  /** Shows only the most important pill, and none for an open task of normal priority. */
  compact?: boolean;
}

export function TaskPills({ task, compact }: TaskPillsProps) {
  const { t } = useTranslation();
  const { priority } = task;
  const { status, isPending } = usePendingTaskState(task);
  const statusLabel = t(`tasks.statuses.${status}`);
  const isOverdue = getDueGroup(task, useDateFormatter()) === 'overdue';

  const overduePill = isOverdue && <Pill tone="danger" label={t('tasks.overdue')} />;
  const statusPill = isPending ? (
    <PendingPill label={compact ? undefined : statusLabel} />
  ) : (
    <Pill tone={STATUS_TONES[status]} label={statusLabel} />
  );
  const priorityPill = priority !== 'normal' && (
    <Pill tone={priority === 'high' ? 'warning' : 'neutral'} label={t(`tasks.priorities.${priority}`)} />
  );

  if (compact) {
    if (isOverdue && !isPending) {
      return overduePill;
    }
    return status === 'open' ? priorityPill : statusPill;
  }
  return (
    <Row gap="sm" style={styles.row}>
      {overduePill}
      {/* "Overdue" replaces "Not started", so that the row fits beside a number plate. */}
      {(!isOverdue || status !== 'open') && statusPill}
      {priorityPill}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flexWrap: 'wrap', flexShrink: 1 },
});
