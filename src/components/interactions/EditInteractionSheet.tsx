import { useTranslation } from 'react-i18next';

import { InteractionFormSheet } from './InteractionFormSheet';
import { type InteractionFields, toComparableFields } from './interactionSchema';
import { type MutationResult, useAwaitMutation } from '../../hooks/useAwaitMutation';
import { useChangeTracker } from '../../hooks/useChangeTracker';
import type { InteractionChanges, InteractionDetail } from '../../services/generated/api';
import { useDeleteInteractionMutation, useUpdateInteractionMutation } from '../../services/leadsApi';
import { DeleteButton } from '../DeleteButton';

interface EditInteractionSheetProps {
  interaction: InteractionDetail;
  onClose(): void;
}

export function EditInteractionSheet({ interaction, onClose }: EditInteractionSheetProps) {
  const { t } = useTranslation();
  const awaitMutation = useAwaitMutation();
  const [updateInteraction] = useUpdateInteractionMutation();
  const [deleteInteraction, { isLoading: isDeleting }] = useDeleteInteractionMutation();
  const trackChanges = useChangeTracker<InteractionChanges>(toComparableFields(interaction));
  const interactionId = interaction.id;

  function closeIfSent({ status }: MutationResult): void {
    if (status === 'sent') {
      onClose();
    }
  }

  async function handleSave(fields: InteractionFields): Promise<MutationResult> {
    const interactionChanges = trackChanges(toComparableFields(fields));
    const result = await awaitMutation(
      updateInteraction({ interactionId, interactionChanges }),
      t('interactions.saved'),
    );
    closeIfSent(result);
    return result;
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
