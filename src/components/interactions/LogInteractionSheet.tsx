import { skipToken } from '@reduxjs/toolkit/query';
import { useTranslation } from 'react-i18next';

import { InteractionFormSheet } from './InteractionFormSheet';
import { getInteractionChanges, type InteractionFields } from './interactionSchema';
import { useAwaitMutation } from '../../hooks/useAwaitMutation';
import { useFormWrite } from '../../hooks/useFormWrite';
import { useGetInteractionQuery, useUpdateInteractionMutation } from '../../services/leadsApi';
import { joinDetails } from '../../utils/formatting';

interface LogInteractionSheetProps {
  leadId: string;
  isLeadOpen: boolean;
  /** Runs after `onClose`. */
  onLogged?(fields: InteractionFields): void;
  onClose(): void;
}

export function LogInteractionSheet({ leadId, isLeadOpen, onLogged, onClose }: LogInteractionSheetProps) {
  const { t } = useTranslation();
  const awaitMutation = useAwaitMutation();
  const [updateInteraction] = useUpdateInteractionMutation();
  const { savedId, submitFormWrite, sendLater } = useFormWrite();
  const { currentData: saved } = useGetInteractionQuery(savedId ? { interactionId: savedId } : skipToken);
  const summary =
    saved &&
    joinDetails(
      t(`interactions.types.${saved.type}`),
      saved.outcome && t(`interactions.outcomes.${saved.outcome}`),
      saved.note,
    );

  async function logInteraction(fields: InteractionFields): Promise<void> {
    const result = savedId
      ? await awaitMutation(
          updateInteraction({
            interactionId: savedId,
            interactionChanges: getInteractionChanges(fields, saved),
          }),
          t('interactions.saved'),
        )
      : await submitFormWrite({ type: 'logInteraction', leadId, body: fields }, t('interactions.saved'));
    if (result.status !== 'rejected') {
      onClose();
      onLogged?.(fields);
    }
  }

  return (
    <InteractionFormSheet
      isLeadOpen={isLeadOpen}
      earlierAttempt={savedId ? { summary } : undefined}
      sendLater={sendLater}
      onSubmit={logInteraction}
      onClose={onClose}
    />
  );
}
