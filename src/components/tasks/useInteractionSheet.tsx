import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSubmitWrite } from '../../hooks/useSubmitWrite';
import { ReasonSheet } from '../form/ReasonSheet';
import { LogInteractionSheet } from '../interactions/LogInteractionSheet';

export interface InteractionTarget {
  leadId: string;
  isLeadOpen: boolean;
}

/** Log interaction, outside the lead's screen. A screen renders the sheet, since saving can remove the row. */
export function useInteractionSheet() {
  const { t } = useTranslation();
  const submitWrite = useSubmitWrite();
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
        <ReasonSheet
          title={t('leads.status.lostTitle')}
          suggestions={Object.values(t('leads.status.lostReasons', { returnObjects: true }))}
          submitLabel={t('leads.status.markAsLost')}
          onSubmit={lostReason =>
            submitWrite(
              { type: 'changeLeadStatus', leadId: uninterestedLeadId, body: { status: 'lost', lostReason } },
              t('leads.status.changed', { status: t('leads.statuses.lost') }),
            )
          }
          onClose={() => setUninterestedLeadId(null)}
        />
      )}
    </>
  );

  return { interactionSheet, openInteractionSheet: (newTarget: InteractionTarget) => setTarget(newTarget) };
}
