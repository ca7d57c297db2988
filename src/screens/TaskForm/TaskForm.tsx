import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { type TaskFormValues, taskSchema } from './taskSchema';
import { SubjectCard } from '../../components/SubjectCard';
import { UserPickerSheet } from '../../components/UserPickerSheet';
import { ChoiceField } from '../../components/form/ChoiceField';
import { DateField } from '../../components/form/DateField';
import { FormScreen } from '../../components/form/FormScreen';
import { PickerButton } from '../../components/form/PickerButton';
import { TextField } from '../../components/form/TextField';
import type { MutationResult } from '../../hooks/useAwaitMutation';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useZodForm } from '../../hooks/useZodForm';
import type { WriteResult } from '../../redux/writes/types';
import type { LeadSubject, TaskFields } from '../../services/generated/api';
import { zTaskPriority } from '../../services/generated/zod.gen';

interface TaskFormProps {
  title: string;
  submitLabel: string;
  subject?: LeadSubject;
  defaultValues: TaskFormValues;
  onSave(fields: TaskFields): Promise<WriteResult | MutationResult>;
}

export function TaskForm({ title, submitLabel, subject, defaultValues, onSave }: TaskFormProps) {
  const { t } = useTranslation();
  const dates = useDateFormatter();
  const navigation = useStackNavigation();
  const { control, formState, handleSubmit, setError, setFocus } = useZodForm(taskSchema, defaultValues);
  const { field: assigneeField } = useController({ control, name: 'assignee' });
  const discardGuard = useDiscardGuard(formState.isDirty || formState.isSubmitting);
  const [isPickingAssignee, setIsPickingAssignee] = useState(false);
  const isDueTimeChanged = Boolean(formState.dirtyFields.dueAt);

  const submitForm = handleSubmit(async ({ assignee, dueAt, ...fields }) => {
    // A queued task would be refused only after the form has closed.
    if (isDueTimeChanged && dueAt <= new Date()) {
      setError('dueAt', { message: t('errors.due_time_in_past') }, { shouldFocus: true });
      return;
    }
    const result = await onSave({ ...fields, assigneeId: assignee.id, dueAt: dueAt.toISOString() });
    if (result.status !== 'rejected') {
      discardGuard.allowLeaving();
      navigation.goBack();
    }
  });

  return (
    <FormScreen
      title={title}
      submitLabel={submitLabel}
      isSubmitting={formState.isSubmitting}
      onSubmit={submitForm}
      discardGuard={discardGuard}
    >
      {subject && <SubjectCard subject={subject} />}
      <TextField
        control={control}
        name="title"
        label={t('tasks.form.title')}
        placeholder={t('tasks.form.titlePlaceholder')}
        autoCapitalize="sentences"
        autoComplete="off"
        autoFocus={defaultValues.title === ''}
        onNext={() => setFocus('description')}
      />
      <TextField
        multiline
        control={control}
        name="description"
        label={t('tasks.form.description')}
        placeholder={t('common.optional')}
      />
      <PickerButton
        label={t('tasks.form.assignee')}
        valueText={assigneeField.value.name}
        icon="person-outline"
        onPress={() => setIsPickingAssignee(true)}
      />
      <DateField
        control={control}
        name="dueAt"
        mode="datetime"
        label={t('tasks.form.dueAt')}
        minimumDate={dates.now}
      />
      <ChoiceField
        control={control}
        name="priority"
        label={t('tasks.form.priority')}
        options={zTaskPriority.options.map(value => ({ value, label: t(`tasks.priorities.${value}`) }))}
      />
      {isPickingAssignee && (
        <UserPickerSheet
          title={t('tasks.form.assignee')}
          selectedUserId={assigneeField.value.id}
          onSelect={({ id, name }) => assigneeField.onChange({ id, name })}
          onClose={() => setIsPickingAssignee(false)}
        />
      )}
    </FormScreen>
  );
}
