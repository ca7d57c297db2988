import { useTranslation } from 'react-i18next';

import { TaskForm } from './TaskForm';
import { getDefaultDueAt } from './getDefaultDueAt';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useProfile } from '../../hooks/useProfile';
import { useSubmitWrite } from '../../hooks/useSubmitWrite';
import type { StackScreenProps } from '../../types/navigation';

export function NewTaskScreen({ route }: StackScreenProps<'NewTask'>) {
  const { t } = useTranslation();
  const dates = useDateFormatter();
  const { id, name } = useProfile();
  const submitWrite = useSubmitWrite();
  const { relatedType, relatedId, subject } = route.params ?? {};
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
      onSave={fields =>
        submitWrite(
          { type: 'createTask', body: { ...fields, relatedType, relatedId } },
          t('tasks.form.added'),
        )
      }
    />
  );
}
