import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/ui/Button';
import { ConfirmSheet } from '../../components/ui/ConfirmSheet';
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
  const [isConfirming, setIsConfirming] = useState(false);

  async function handleConfirm(): Promise<void> {
    const result = await awaitMutation(
      deleteDepartment({ departmentId: department.id }),
      t('admin.departments.deleted'),
    );
    if (result.status === 'sent') {
      onDeleted();
    }
  }

  return (
    <>
      <Button
        variant="danger"
        icon="trash-outline"
        label={t('common.delete')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          icon="trash-outline"
          title={t('admin.departments.deleteTitle', { name: department.name })}
          message={t('admin.departments.deleteMessage')}
          confirmLabel={t('common.delete')}
          isBusy={isLoading}
          onConfirm={handleConfirm}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
