import { usePendingItems } from '../../hooks/usePendingItems';
import { useProfile } from '../../hooks/useProfile';
import type { InteractionDetail } from '../../services/generated/api';

export type TimelineInteraction = InteractionDetail & { isPending?: boolean };

/** Returns the lead's unsent interactions, newest first, followed by `interactions`. */
export function useTimelineInteractions(
  leadId: string,
  interactions: InteractionDetail[],
): TimelineInteraction[] {
  const user = useProfile();
  const pendingInteractions = usePendingItems(['logInteraction'], leadId, interactions).map(
    ({ id, write: { body }, submittedAtMs }): TimelineInteraction => ({
      id,
      leadId,
      user,
      type: body.type,
      outcome: body.outcome ?? null,
      note: body.note ?? '',
      callbackAt: body.callbackAt ?? null,
      inquirerName: null,
      occurredAt: new Date(submittedAtMs).toISOString(),
      canEdit: false,
      isPending: true,
    }),
  );
  return [...pendingInteractions.reverse(), ...interactions];
}
