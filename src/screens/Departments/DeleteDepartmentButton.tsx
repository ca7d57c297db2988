import { useTranslation } from 'react-i18next';

import { DeleteButton } from '../../components/DeleteButton';
import { useAwaitMutation } from '../../hooks/useAwaitMutation';
import { useDeleteDepartmentMutation } from '../../services/accountsApi';
import type { DepartmentSummary } from '../../services/generated/api';

interface DeleteDepartmentButtonProps {
  department: DepartmentSummary;
  onDeleted(): void;
}

export function DeleteDepartmentButton({ department, onDeleted }: DeleteDepartmentButtonProps) {
  const { t } = useTranslation();
  const awaitMutation = useAwaitMutation();
  const [deleteDepartment, { isLoading }] = useDeleteDepartmentMutation();

  async function handleDelete(): Promise<void> {
    const result = await awaitMutation(
      deleteDepartment({ departmentId: department.id }),
      t('admin.departments.deleted'),
    );
    if (result.status === 'sent') {
      onDeleted();
    }
  }

  return (
    <DeleteButton
      confirmationTitle={t('admin.departments.deleteTitle', { name: department.name })}
      confirmationMessage={t('admin.departments.deleteMessage')}
      isDeleting={isLoading}
      onDelete={handleDelete}
    />
  );
}
