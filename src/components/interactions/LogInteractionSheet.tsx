import { skipToken } from '@reduxjs/toolkit/query';
import { useTranslation } from 'react-i18next';

import { InteractionFormSheet } from './InteractionFormSheet';
import { type InteractionFields, toComparableFields } from './interactionSchema';
import { useAwaitMutation } from '../../hooks/useAwaitMutation';
import { useChangeTracker } from '../../hooks/useChangeTracker';
import { useFormWrite } from '../../hooks/useFormWrite';
import { useProfile } from '../../hooks/useProfile';
import type { SubmitResult } from '../../hooks/useWriteAttempts';
import type { InteractionChanges, LeadDetail } from '../../services/generated/api';
import {
  useGetInteractionQuery,
  useGetLeadQuery,
  useUpdateInteractionMutation,
} from '../../services/leadsApi';
import { joinDetails } from '../../utils/formatting';

interface LogInteractionSheetProps {
  leadId: string;
  isLeadOpen: boolean;
  /** Runs after `onClose`. `lead` is absent if it has not loaded, or the user may not open it. */
  onLogged?(fields: InteractionFields, lead?: LeadDetail): void;
  onClose(): void;
}

export function LogInteractionSheet({ leadId, isLeadOpen, onLogged, onClose }: LogInteractionSheetProps) {
  const { t } = useTranslation();
  const awaitMutation = useAwaitMutation();
  const [updateInteraction] = useUpdateInteractionMutation();
  const { savedId, submitFormWrite, sendLater } = useFormWrite();
  const { currentData: saved } = useGetInteractionQuery(savedId ? { interactionId: savedId } : skipToken);
  const { canViewAllLeads } = useProfile().permissions;
  // An agent logs on the converted lead of a pickup without being allowed to open it.
  const { currentData: lead } = useGetLeadQuery(isLeadOpen || canViewAllLeads ? { leadId } : skipToken, {
    refetchOnMountOrArgChange: false,
  });
  const summary =
    saved &&
    joinDetails(
      t(`interactions.types.${saved.type}`),
      saved.outcome && t(`interactions.outcomes.${saved.outcome}`),
      saved.note,
    );

  const trackChanges = useChangeTracker<InteractionChanges>();

  async function logInteraction(fields: InteractionFields): Promise<SubmitResult> {
    const interactionChanges = trackChanges(toComparableFields(fields));
    const result = savedId
      ? await awaitMutation(
          updateInteraction({ interactionId: savedId, interactionChanges }),
          t('interactions.saved'),
        )
      : await submitFormWrite({ type: 'logInteraction', leadId, body: fields }, t('interactions.saved'));
    if (result.status !== 'rejected') {
      onClose();
      onLogged?.(fields, lead);
    }
    return result;
  }

  return (
    <InteractionFormSheet
      isLeadOpen={isLeadOpen}
      hasOtherOpenLeads={lead?.otherLeads.some(otherLead => otherLead.resolvedAt === null)}
      earlierAttempt={savedId ? { summary } : undefined}
      sendLater={sendLater}
      onSubmit={logInteraction}
      onClose={onClose}
    />
  );
}
