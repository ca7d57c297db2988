import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { InteractionFormSheet } from './InteractionFormSheet';
import { type MutationResult, useAwaitMutation } from '../../hooks/useAwaitMutation';
import type { InteractionDetail, InteractionFields } from '../../services/generated/api';
import { useDeleteInteractionMutation, useUpdateInteractionMutation } from '../../services/leadsApi';
import { Button } from '../ui/Button';
import { ConfirmSheet } from '../ui/ConfirmSheet';

interface EditInteractionSheetProps {
  interaction: InteractionDetail;
  onClose(): void;
}

export function EditInteractionSheet({ interaction, onClose }: EditInteractionSheetProps) {
  const { t } = useTranslation();
  const awaitMutation = useAwaitMutation();
  const [updateInteraction] = useUpdateInteractionMutation();
  const [deleteInteraction, { isLoading: isDeleting }] = useDeleteInteractionMutation();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const interactionId = interaction.id;

  function closeIfSent({ status }: MutationResult): void {
    if (status === 'sent') {
      onClose();
    }
  }

  async function handleSave(interactionFields: InteractionFields): Promise<void> {
    closeIfSent(
      await awaitMutation(updateInteraction({ interactionId, interactionFields }), t('interactions.saved')),
    );
  }

  async function handleDelete(): Promise<void> {
    closeIfSent(await awaitMutation(deleteInteraction({ interactionId }), t('interactions.delete.deleted')));
  }

  const deleteAction = (
    <>
      <Button
        variant="danger"
        icon="trash-outline"
        label={t('common.delete')}
        onPress={() => setIsConfirmingDelete(true)}
      />
      {isConfirmingDelete && (
        <ConfirmSheet
          isDestructive
          icon="trash-outline"
          title={t('interactions.delete.title')}
          message={t('interactions.delete.message')}
          confirmLabel={t('common.delete')}
          isBusy={isDeleting}
          onConfirm={handleDelete}
          onClose={() => setIsConfirmingDelete(false)}
        />
      )}
    </>
  );

  return (
    <InteractionFormSheet
      interaction={interaction}
      secondaryAction={deleteAction}
      onSubmit={handleSave}
      onClose={onClose}
    />
  );
}
