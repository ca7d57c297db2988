import { useState } from 'react';

import { LogInteractionSheet } from './LogInteractionSheet';
import { LostReasonSheet } from '../leads/LostReasonSheet';

export interface InteractionTarget {
  leadId: string;
  isLeadOpen: boolean;
}

/**
 * Log interaction, followed by Mark as lost when an open lead's outcome is `not_interested`.
 * The screen renders `interactionSheet`, since saving can unmount the row that opened it.
 */
export function useInteractionSheet() {
  const [target, setTarget] = useState<InteractionTarget | null>(null);
  const [uninterestedLeadId, setUninterestedLeadId] = useState<string | null>(null);

  const interactionSheet = (
    <>
      {target && (
        <LogInteractionSheet
          {...target}
          onLogged={({ outcome }) =>
            target.isLeadOpen && outcome === 'not_interested' && setUninterestedLeadId(target.leadId)
          }
          onClose={() => setTarget(null)}
        />
      )}
      {uninterestedLeadId !== null && (
        <LostReasonSheet leadId={uninterestedLeadId} onClose={() => setUninterestedLeadId(null)} />
      )}
    </>
  );

  return { interactionSheet, openInteractionSheet: (newTarget: InteractionTarget) => setTarget(newTarget) };
}
