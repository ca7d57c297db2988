import { useState } from 'react';

import { LogInteractionSheet } from '../interactions/LogInteractionSheet';
import { LostReasonSheet } from '../leads/LostReasonSheet';

export interface InteractionTarget {
  leadId: string;
  isLeadOpen: boolean;
}

/** Log interaction, outside the lead's screen. A screen renders the sheet, since saving can remove the row. */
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
