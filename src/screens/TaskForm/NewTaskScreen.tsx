import { skipToken } from '@reduxjs/toolkit/query';
import { useTranslation } from 'react-i18next';

import { TaskForm } from './TaskForm';
import { getDefaultDueAt } from './getDefaultDueAt';
import type { TaskFields } from './taskSchema';
import { useAwaitMutation } from '../../hooks/useAwaitMutation';
import { useChangeTracker } from '../../hooks/useChangeTracker';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useFormWrite } from '../../hooks/useFormWrite';
import { useProfile } from '../../hooks/useProfile';
import type { SubmitResult } from '../../hooks/useWriteAttempts';
import { useGetTaskQuery, useUpdateTaskMutation } from '../../services/tasksApi';
import type { StackScreenProps } from '../../types/navigation';
import { joinDetails } from '../../utils/formatting';

export function NewTaskScreen({ route }: StackScreenProps<'NewTask'>) {
  const { t } = useTranslation();
  const dates = useDateFormatter();
  const { id, name } = useProfile();
  const awaitMutation = useAwaitMutation();
  const [updateTask] = useUpdateTaskMutation();
  const trackChanges = useChangeTracker<TaskFields>();
  const { savedId, submitFormWrite, sendLater } = useFormWrite();
  const { currentData: savedTask } = useGetTaskQuery(savedId ? { taskId: savedId } : skipToken);
  const summary =
    savedTask &&
    joinDetails(savedTask.title, savedTask.assignee.name, dates.formatDayAndTime(savedTask.dueAt));
  const { relatedType, relatedId, subject } = route.params ?? {};

  function saveTask(fields: TaskFields): Promise<SubmitResult> {
    const taskChanges = trackChanges(fields);
    if (!savedId) {
      return submitFormWrite(
        { type: 'createTask', body: { ...fields, relatedType, relatedId } },
        t('tasks.form.added'),
      );
    }
    return awaitMutation(updateTask({ taskId: savedId, taskChanges }), t('tasks.form.updated'));
  }
  return (
    <TaskForm
      title={t('tasks.form.newTitle')}
      submitLabel={t('tasks.form.save')}
      subject={subject}
      defaultValues={{
        title: '',
        description: '',
        assignee: { id, name },
        dueAt: getDefaultDueAt(dates),
        priority: 'normal',
      }}
      earlierAttempt={savedId ? { summary } : undefined}
      sendLater={sendLater}
      onSave={saveTask}
    />
  );
}
