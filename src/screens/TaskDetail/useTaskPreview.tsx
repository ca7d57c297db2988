import { TaskOverview } from './TaskSummaryCard';
import type { Preview } from '../../components/layout/QueryScreen';
import { Card } from '../../components/ui/Card';
import { IconLabel } from '../../components/ui/IconLabel';
import { useAppSelector } from '../../redux/hooks';
import { selectListedTask } from '../../redux/listedRows';

export function useTaskPreview(taskId: string, isLoaded: boolean): Preview | undefined {
  const task = useAppSelector(state => (isLoaded ? undefined : selectListedTask(state, taskId)));
  return (
    task && {
      body: (
        <Card>
          <TaskOverview task={task} />
          <IconLabel icon="person-outline" label={task.assignee.name} />
        </Card>
      ),
    }
  );
}
