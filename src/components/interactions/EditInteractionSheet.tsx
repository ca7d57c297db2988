import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { InteractionFormSheet } from './InteractionFormSheet';
import { type MutationResult, useAwaitMutation } from '../../hooks/useAwaitMutation';
import type { InteractionDetail } from '../../services/generated/api';
import { useDeleteInteractionMutation, useUpdateInteractionMutation } from '../../services/leadsApi';
import { DeleteButton } from '../DeleteButton';
import { getInteractionChanges, type InteractionFields } from './interactionSchema';

interface EditInteractionSheetProps {
  interaction: InteractionDetail;
  onClose(): void;
}

export function EditInteractionSheet({ interaction, onClose }: EditInteractionSheetProps) {
  const { t } = useTranslation();
  const awaitMutation = useAwaitMutation();
  const [updateInteraction] = useUpdateInteractionMutation();
  const [deleteInteraction, { isLoading: isDeleting }] = useDeleteInteractionMutation();
  const [initialInteraction] = useState(interaction);
  const interactionId = interaction.id;

  function closeIfSent({ status }: MutationResult): void {
    if (status === 'sent') {
      onClose();
    }
  }

  async function handleSave(fields: InteractionFields): Promise<void> {
    const interactionChanges = getInteractionChanges(fields, initialInteraction);
    closeIfSent(
      await awaitMutation(updateInteraction({ interactionId, interactionChanges }), t('interactions.saved')),
    );
  }

  async function handleDelete(): Promise<void> {
    closeIfSent(await awaitMutation(deleteInteraction({ interactionId }), t('interactions.delete.deleted')));
  }

  return (
    <InteractionFormSheet
      interaction={interaction}
      secondaryAction={
        <DeleteButton
          confirmationTitle={t('interactions.delete.title')}
          confirmationMessage={t('interactions.delete.message')}
          isDeleting={isDeleting}
          onDelete={handleDelete}
        />
      }
      onSubmit={handleSave}
      onClose={onClose}
    />
  );
}
