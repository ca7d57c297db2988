import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { NumberPlate } from '../../components/NumberPlate';
import { PickupActionButton } from '../../components/pickups/PickupActionButton';
import { TaskPills } from '../../components/tasks/TaskPills';
import { formatDueTime, getDueGroup } from '../../components/tasks/dueTimes';
import { formatTaskTitle } from '../../components/tasks/formatTaskTitle';
import type { TaskActions } from '../../components/tasks/useTaskActions';
import { Button } from '../../components/ui/Button';
import { Card, Divider } from '../../components/ui/Card';
import { IconLabel } from '../../components/ui/IconLabel';
import { Column, Row, SplitRow } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { usePendingTaskState } from '../../hooks/usePendingStatus';
import type { TaskDetail } from '../../services/generated/api';
import { joinDetails } from '../../utils/formatting';
import { translateTextCodes } from '../../utils/translateTextCodes';

interface TaskSummaryCardProps {
  task: TaskDetail;
  taskActions: TaskActions;
}

function TaskButtons({ task, taskActions }: TaskSummaryCardProps) {
  const { t } = useTranslation();
  const [runningAction, setRunningAction] = useState<keyof TaskActions | null>(null);
  const { canStart, pickupId, relatedId } = task;
  const pickup = pickupId && relatedId ? { id: pickupId, vehicleId: relatedId } : null;

  async function runAction(actionName: keyof TaskActions): Promise<void> {
    setRunningAction(actionName);
    await taskActions[actionName](task);
    setRunningAction(null);
  }

  return (
    <Row gap="md">
      {canStart && pickup && <PickupActionButton pickup={{ ...pickup, status: 'scheduled' }} />}
      {canStart && !pickup && (
        <Button
          fill
          variant="secondary"
          icon="play"
          label={t('tasks.start')}
          isBusy={runningAction === 'startTask'}
          onPress={() => runAction('startTask')}
        />
      )}
      <Button
        fill
        variant={canStart && pickup ? 'secondary' : 'primary'}
        icon="checkmark"
        label={t('tasks.done')}
        isBusy={runningAction === 'completeTask'}
        onPress={() => runAction('completeTask')}
      />
    </Row>
  );
}

export function TaskSummaryCard({ task, taskActions }: TaskSummaryCardProps) {
  const { t } = useTranslation();
  const dates = useDateFormatter();
  const { canStart, canComplete } = usePendingTaskState(task);
  const dueGroup = getDueGroup(task, dates);
  return (
    <Card>
      <TaskPills task={task} />
      <Column gap="xs">
        <Text role="heading" variant="subheading">
          {formatTaskTitle(task, t)}
        </Text>
        {task.description ? (
          <Text selectable variant="small" color="neutral">
            {translateTextCodes(task.description)}
          </Text>
        ) : null}
      </Column>
      <Divider />
      <SplitRow>
        <IconLabel
          icon="calendar-outline"
          label={formatDueTime(task, dates, t)}
          color={dueGroup === 'overdue' ? 'danger' : 'neutral'}
        />
        {task.subject && <NumberPlate registrationNumber={task.subject.registrationNumber} />}
      </SplitRow>
      <IconLabel
        icon="person-outline"
        label={joinDetails(
          task.assignee.name,
          task.creator
            ? t('tasks.detail.assignedBy', { name: task.creator.name })
            : t('tasks.detail.assignedAutomatically'),
        )}
      />
      {task.doneAt ? (
        <IconLabel
          icon="checkmark-done"
          color="success"
          label={t('tasks.doneAt', { time: dates.formatDayAndTime(task.doneAt) })}
        />
      ) : null}
      {dueGroup && task.kind !== 'manual' && (
        <IconLabel icon="information-circle-outline" label={t(`tasks.detail.completionHints.${task.kind}`)} />
      )}
      {canComplete && <TaskButtons task={{ ...task, canStart }} taskActions={taskActions} />}
    </Card>
  );
}
