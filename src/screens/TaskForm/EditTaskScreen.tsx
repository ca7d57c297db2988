import { useTranslation } from 'react-i18next';

import { TaskForm } from './TaskForm';
import { buildTaskFormValues } from './taskSchema';
import { QueryScreen } from '../../components/layout/QueryScreen';
import { useAwaitMutation } from '../../hooks/useAwaitMutation';
import { useGetTaskQuery, useUpdateTaskMutation } from '../../services/tasksApi';
import type { StackScreenProps } from '../../types/navigation';

export function EditTaskScreen({ route }: StackScreenProps<'EditTask'>) {
  const { t } = useTranslation();
  const { taskId } = route.params;
  const taskQuery = useGetTaskQuery({ taskId });
  const [updateTask] = useUpdateTaskMutation();
  const awaitMutation = useAwaitMutation();
  const screenTitle = t('tasks.form.editTitle');

  return (
    <QueryScreen title={screenTitle} errorTitle={t('tasks.detail.errorTitle')} query={taskQuery}>
      {task => (
        <TaskForm
          title={screenTitle}
          submitLabel={t('common.saveChanges')}
          defaultValues={buildTaskFormValues(task)}
          onSave={(_fields, taskChanges) =>
            awaitMutation(updateTask({ taskId, taskChanges }), t('tasks.form.updated'))
          }
        />
      )}
    </QueryScreen>
  );
}
