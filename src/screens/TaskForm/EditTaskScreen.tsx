import { useTranslation } from 'react-i18next';

import { TaskForm } from './TaskForm';
import { QueryScreen } from '../../components/layout/QueryScreen';
import { useAwaitMutation } from '../../hooks/useAwaitMutation';
import { useGetTaskQuery, useUpdateTaskMutation } from '../../services/tasksApi';
import type { StackScreenProps } from '../../types/navigation';
import { translateTextCodes } from '../../utils/translateTextCodes';

export function EditTaskScreen({ route }: StackScreenProps<'EditTask'>) {
  const { t } = useTranslation();
  const { taskId } = route.params;
  const taskQuery = useGetTaskQuery({ taskId });
  const [updateTask] = useUpdateTaskMutation();
  const awaitMutation = useAwaitMutation();
  const screenTitle = t('tasks.form.editTitle');

  return (
    <QueryScreen title={screenTitle} errorTitle={t('tasks.detail.errorTitle')} query={taskQuery}>
      {({ title, description, assignee, dueAt, priority }) => (
        <TaskForm
          title={screenTitle}
          submitLabel={t('common.saveChanges')}
          defaultValues={{
            title: translateTextCodes(title),
            description: translateTextCodes(description),
            assignee,
            dueAt: new Date(dueAt),
            priority,
          }}
          onSave={taskFields => awaitMutation(updateTask({ taskId, taskFields }), t('tasks.form.updated'))}
        />
      )}
    </QueryScreen>
  );
}
