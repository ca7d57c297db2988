import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LogInteractionSheet } from './LogInteractionSheet';
import type { InteractionFields } from './interactionSchema';
import type { LeadDetail } from '../../services/generated/api';
import { LostReasonSheet } from '../leads/LostReasonSheet';
import { MessageSheet } from '../messages/MessageSheet';
import { MISSED_CALL_MESSAGE } from '../messages/readyMessages';
import type { MessageRecipient } from '../messages/types';
import { addToastAction } from '../ui/toastRouting';

export interface InteractionTarget {
  leadId: string;
  isLeadOpen: boolean;
}

/**
 * Log interaction, followed by Mark as lost after `not_interested`, or the offer of a message after `no_answer`.
 * The screen renders `interactionSheet`, since saving can unmount the row that opened it.
 */
export function useInteractionSheet() {
  const { t } = useTranslation();
  const [target, setTarget] = useState<InteractionTarget | null>(null);
  const [uninterestedLeadId, setUninterestedLeadId] = useState<string | null>(null);
  const [missedRecipient, setMissedRecipient] = useState<MessageRecipient | null>(null);

  function offerNextStep({ type, outcome }: InteractionFields, lead?: LeadDetail): void {
    if (target?.isLeadOpen && outcome === 'not_interested') {
      setUninterestedLeadId(target.leadId);
    } else if (lead && type === 'call' && outcome === 'no_answer') {
      addToastAction({
        label: t('interactions.types.message'),
        onPress: () => setMissedRecipient({ leadId: lead.id, subject: lead, phone: lead.phone }),
      });
    }
  }

  const interactionSheet = (
    <>
      {target && <LogInteractionSheet {...target} onLogged={offerNextStep} onClose={() => setTarget(null)} />}
      {uninterestedLeadId !== null && (
        <LostReasonSheet leadId={uninterestedLeadId} onClose={() => setUninterestedLeadId(null)} />
      )}
      {missedRecipient && (
        <MessageSheet
          recipient={missedRecipient}
          messages={[MISSED_CALL_MESSAGE]}
          onClose={() => setMissedRecipient(null)}
        />
      )}
    </>
  );

  return { interactionSheet, openInteractionSheet: (newTarget: InteractionTarget) => setTarget(newTarget) };
}
