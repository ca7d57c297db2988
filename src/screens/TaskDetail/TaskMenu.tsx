import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { UserPickerSheet } from '../../components/UserPickerSheet';
import { ConfirmSheet } from '../../components/ui/ConfirmSheet';
import { IconButton } from '../../components/ui/IconButton';
import { MenuSheet } from '../../components/ui/MenuSheet';
import { useAwaitMutation } from '../../hooks/useAwaitMutation';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useWriteAttempts } from '../../hooks/useWriteAttempts';
import type { TaskDetail, UserSummary } from '../../services/generated/api';
import { useCancelTaskMutation, useReopenTaskMutation, useUpdateTaskMutation } from '../../services/tasksApi';

export function TaskMenu({ task }: { task: TaskDetail }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const awaitMutation = useAwaitMutation();
  const [updateTask] = useUpdateTaskMutation();
  const [cancelTask, { isLoading: isCancelling }] = useCancelTaskMutation();
  const [reopenTask] = useReopenTaskMutation();
  const { attemptWrite } = useWriteAttempts();
  const [openSheet, setOpenSheet] = useState<'menu' | 'reassign' | 'cancel' | null>(null);
  const { id: taskId, canEdit, canReopen } = task;
  const closeSheet = () => setOpenSheet(null);

  function reassignTask({ id: assigneeId, name }: UserSummary): void {
    awaitMutation(
      updateTask({ taskId, taskChanges: { assigneeId } }),
      t('tasks.detail.reassigned', { name }),
    );
  }

  async function confirmCancellation(): Promise<void> {
    await awaitMutation(cancelTask({ taskId }), t('tasks.cancel.cancelled'));
    closeSheet();
  }

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('common.moreActions')}
        onPress={() => setOpenSheet('menu')}
      />
      {openSheet === 'menu' && (
        <MenuSheet
          items={[
            canEdit && {
              icon: 'create-outline',
              title: t('tasks.form.editTitle'),
              onPress: () => navigation.navigate('EditTask', { taskId }),
            },
            canEdit && {
              icon: 'person-outline',
              title: t('tasks.detail.reassign'),
              onPress: () => setOpenSheet('reassign'),
            },
            canEdit && {
              icon: 'close-circle-outline',
              tone: 'danger',
              title: t('tasks.cancel.action'),
              onPress: () => setOpenSheet('cancel'),
            },
            canReopen && {
              icon: 'arrow-undo-outline',
              title: t('tasks.reopen.action'),
              onPress: () =>
                attemptWrite(id =>
                  awaitMutation(reopenTask({ taskId, taskReopening: { id } }), t('tasks.reopen.reopened')),
                ),
            },
          ]}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'reassign' && (
        <UserPickerSheet
          title={t('tasks.detail.reassign')}
          selectedUserId={task.assignee.id}
          onSelect={reassignTask}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'cancel' && (
        <ConfirmSheet
          isDestructive
          icon="close-circle-outline"
          title={t('tasks.cancel.title')}
          message={t('tasks.cancel.message')}
          confirmLabel={t('tasks.cancel.action')}
          cancelLabel={t('tasks.cancel.keep')}
          isBusy={isCancelling}
          onConfirm={confirmCancellation}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
