import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { SwipeableTaskCard } from './SwipeableTaskCard';
import { PagedList } from '../../components/layout/PagedList';
import { type DueGroup, getDueGroup } from '../../components/tasks/dueTimes';
import { useTaskActions } from '../../components/tasks/useTaskActions';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { Column } from '../../components/ui/Stack';
import type { StateMessageProps } from '../../components/ui/StateMessage';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { usePendingItems } from '../../hooks/usePendingItems';
import { useTaskList } from '../../hooks/useSavedLists';
import type { TaskSummary } from '../../services/generated/api';
import { listLoadedItems } from '../../services/pagination';
import type { TaskListFilters } from '../../types/navigation';
import type { DateFormatter } from '../../utils/DateFormatter';

interface TaskListProps {
  filters: TaskListFilters;
  emptyState: StateMessageProps;
}

/** Maps the id of each group's first task to that group. `tasks` is sorted by due time. */
function findGroupStarts(tasks: TaskSummary[], dates: DateFormatter): Map<string, DueGroup> {
  const groupStarts = new Map<string, DueGroup>();
  let previousGroup: DueGroup | null = null;
  for (const task of tasks) {
    const group = getDueGroup(task, dates);
    if (group && group !== previousGroup) {
      groupStarts.set(task.id, group);
      previousGroup = group;
    }
  }
  return groupStarts;
}

export function TaskList({ filters, emptyState }: TaskListProps) {
  const { t } = useTranslation();
  const dates = useDateFormatter();
  const { interactionSheet, startTask, completeTask } = useTaskActions();
  const taskActions = useMemo(() => ({ startTask, completeTask }), [startTask, completeTask]);
  const tasksQuery = useTaskList(filters);
  const pendingTasks = usePendingItems(['createTask']);
  const groupStarts = findGroupStarts(listLoadedItems(tasksQuery.currentData) ?? [], dates);

  function renderTask(task: TaskSummary) {
    const group = groupStarts.get(task.id);
    return (
      <Column gap="md">
        {group && <SectionTitle title={t(`tasks.groups.${group}`)} />}
        <SwipeableTaskCard task={task} showsAssignee={filters.view !== 'mine'} taskActions={taskActions} />
      </Column>
    );
  }

  return (
    <>
      <PagedList
        query={tasksQuery}
        renderItem={renderTask}
        pendingItems={filters.status || filters.overdue || filters.assigneeId ? [] : pendingTasks}
        emptyState={emptyState}
        errorTitle={t('tasks.list.errorTitle')}
      />
      {interactionSheet}
    </>
  );
}
