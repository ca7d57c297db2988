import { useTranslation } from 'react-i18next';

import { TaskButtons } from './TaskButtons';
import { NumberPlate } from '../../components/NumberPlate';
import { TaskPills } from '../../components/tasks/TaskPills';
import { formatDueTime, getDueGroup } from '../../components/tasks/dueTimes';
import type { TaskActions } from '../../components/tasks/useTaskActions';
import { Card, Divider } from '../../components/ui/Card';
import { IconLabel } from '../../components/ui/IconLabel';
import { Column, SplitRow } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { usePendingTaskState } from '../../hooks/usePendingStatus';
import type { TaskDetail, TaskSummary } from '../../services/generated/api';
import { formatTaskTitle } from '../../utils/formatNames';
import { joinDetails } from '../../utils/formatting';

export function TaskOverview({ task, description }: { task: TaskSummary; description?: string }) {
  const { t } = useTranslation();
  const dates = useDateFormatter();
  return (
    <>
      <TaskPills task={task} />
      <Column gap="xs">
        <Text role="heading" variant="subheading">
          {formatTaskTitle(task, t)}
        </Text>
        {description ? (
          <Text selectable variant="small" color="neutral">
            {description}
          </Text>
        ) : null}
      </Column>
      <Divider />
      <SplitRow>
        <IconLabel
          icon="calendar-outline"
          label={formatDueTime(task, dates, t)}
          color={getDueGroup(task, dates) === 'overdue' ? 'danger' : 'neutral'}
        />
        {task.subject && <NumberPlate registrationNumber={task.subject.registrationNumber} />}
      </SplitRow>
    </>
  );
}

interface TaskSummaryCardProps {
  task: TaskDetail;
  taskActions: TaskActions;
}

export function TaskSummaryCard({ task, taskActions }: TaskSummaryCardProps) {
  const { t } = useTranslation();
  const dates = useDateFormatter();
  const { canStart, canComplete } = usePendingTaskState(task);
  const dueGroup = getDueGroup(task, dates);
  return (
    <Card>
      <TaskOverview
        task={task}
        description={task.isAgentUnavailable ? t('pickups.agentUnavailable') : task.description}
      />
      <IconLabel
        icon="person-outline"
        label={joinDetails(
          task.assignee.name,
          task.creator
            ? t('tasks.detail.addedBy', { name: task.creator.name })
            : t('tasks.detail.addedAutomatically'),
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
