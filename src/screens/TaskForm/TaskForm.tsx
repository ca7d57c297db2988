import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { type TaskFields, type TaskFormValues, taskSchema, toTaskFields } from './taskSchema';
import { SubjectCard } from '../../components/SubjectCard';
import { UserPickerSheet } from '../../components/UserPickerSheet';
import { ChoiceField } from '../../components/form/ChoiceField';
import { DateField } from '../../components/form/DateField';
import type { FormActionsProps } from '../../components/form/FormActions';
import { FormScreen } from '../../components/form/FormScreen';
import { PickerButton } from '../../components/form/PickerButton';
import { TextField } from '../../components/form/TextField';
import { setFieldError } from '../../components/form/setFieldError';
import { useInitialError } from '../../components/form/useInitialError';
import { useChangeTracker } from '../../hooks/useChangeTracker';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import type { SubmitResult } from '../../hooks/useWriteAttempts';
import { useZodForm } from '../../hooks/useZodForm';
import type { ApiError } from '../../services/apiError';
import type { LeadSubject, TaskChanges } from '../../services/generated/api';
import { zTaskPriority } from '../../services/generated/zod.gen';

interface TaskFormProps extends Pick<FormActionsProps, 'earlierAttempt' | 'sendLater'> {
  title: string;
  submitLabel: string;
  subject?: LeadSubject;
  defaultValues: TaskFormValues;
  initialError?: ApiError | null;
  onSave(fields: TaskFields, changes: TaskChanges): Promise<SubmitResult>;
}

export function TaskForm({ subject, defaultValues, initialError, onSave, ...screenProps }: TaskFormProps) {
  const { t } = useTranslation();
  const dates = useDateFormatter();
  const navigation = useStackNavigation();
  const { control, formState, handleSubmit, setError, setFocus } = useZodForm(taskSchema, defaultValues);
  const { field: assigneeField, fieldState: assigneeState } = useController({ control, name: 'assignee' });
  const discardGuard = useDiscardGuard(formState.isDirty || formState.isSubmitting);
  const [isPickingAssignee, setIsPickingAssignee] = useState(false);
  const trackChanges = useChangeTracker<TaskFields>(toTaskFields(defaultValues));
  const isDueTimeChanged = Boolean(formState.dirtyFields.dueAt);
  const showError = (error: ApiError) => setFieldError(setError, error, { userId: 'assignee' });
  useInitialError(initialError, showError);

  const submitForm = handleSubmit(async values => {
    // Validate here too, because the server would reject a queued task only after the form has closed.
    if (isDueTimeChanged && values.dueAt <= new Date()) {
      setError('dueAt', { message: t('errors.due_time_in_past') }, { shouldFocus: true });
      return;
    }
    const fields = toTaskFields(values);
    const result = await onSave(fields, trackChanges(fields));
    if (result.status !== 'rejected') {
      discardGuard.allowLeaving();
      navigation.goBack();
    } else {
      showError(result.error);
    }
  });

  return (
    <FormScreen
      {...screenProps}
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
        isOptional
        placeholder={t('forms.examples.taskDescription')}
      />
      <PickerButton
        label={t('tasks.form.assignee')}
        valueText={assigneeField.value.name}
        icon="person-outline"
        focusRef={assigneeField.ref}
        errorMessage={assigneeState.error?.message}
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
