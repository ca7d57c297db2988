import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { DeleteDepartmentButton } from './DeleteDepartmentButton';
import { FormSheet } from '../../components/form/FormSheet';
import { TextField } from '../../components/form/TextField';
import { setFieldError } from '../../components/form/setFieldError';
import { useAwaitMutation } from '../../hooks/useAwaitMutation';
import { useZodForm } from '../../hooks/useZodForm';
import { useCreateDepartmentMutation, useUpdateDepartmentMutation } from '../../services/accountsApi';
import type { DepartmentSummary } from '../../services/generated/api';
import { displayNameSchema } from '../../utils/accountSchemas';

const departmentSchema = z.object({ name: displayNameSchema });

interface DepartmentSheetProps {
  /** Absent for a new department. */
  department?: DepartmentSummary;
  onClose(): void;
}

export function DepartmentSheet({ department, onClose }: DepartmentSheetProps) {
  const { t } = useTranslation();
  const awaitMutation = useAwaitMutation();
  const [createDepartment] = useCreateDepartmentMutation();
  const [updateDepartment] = useUpdateDepartmentMutation();
  const { control, formState, handleSubmit, setError } = useZodForm(departmentSchema, {
    name: department?.name ?? '',
  });

  const submitForm = handleSubmit(async departmentFields => {
    const mutation = department
      ? updateDepartment({ departmentId: department.id, departmentFields })
      : createDepartment({ departmentFields });
    const result = await awaitMutation(mutation, t('admin.departments.saved'));
    if (result.status === 'sent') {
      onClose();
    } else {
      setFieldError(setError, result.error);
    }
  });

  return (
    <FormSheet
      title={t(department ? 'admin.departments.edit' : 'admin.departments.add')}
      submitLabel={t('common.save')}
      formState={formState}
      secondaryAction={department && <DeleteDepartmentButton department={department} onDeleted={onClose} />}
      onSubmit={submitForm}
      onClose={onClose}
    >
      <TextField
        control={control}
        name="name"
        label={t('account.profile.name')}
        placeholder={t('forms.examples.department')}
        autoCapitalize="words"
        autoComplete="off"
        autoFocus={!department}
        returnKeyType="done"
        onSubmitEditing={() => submitForm()}
      />
    </FormSheet>
  );
}
