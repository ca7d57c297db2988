import { usePendingItems } from '../../hooks/usePendingItems';
import { useProfile } from '../../hooks/useProfile';
import type { QueueItem } from '../../redux/sendQueue/types';
import type { InteractionDetail, UserReference } from '../../services/generated/api';

export type TimelineInteraction = InteractionDetail & { isPending?: boolean };

export function buildUnsentInteraction(
  { id, write: { leadId, body }, submittedAtMs }: QueueItem<'logInteraction'>,
  user: UserReference,
): TimelineInteraction {
  return {
    id,
    leadId,
    user,
    type: body.type,
    outcome: body.outcome ?? null,
    note: body.note ?? '',
    callbackAt: body.callbackAt ?? null,
    messageKind: body.messageKind,
    inquirerName: null,
    occurredAt: new Date(submittedAtMs).toISOString(),
    canEdit: false,
    isPending: true,
  };
}

/** Returns the lead's unsent interactions, newest first, followed by `interactions`. */
export function useTimelineInteractions(
  leadId: string,
  interactions: InteractionDetail[],
): TimelineInteraction[] {
  const user = useProfile();
  const pendingInteractions = usePendingItems(['logInteraction'], leadId, interactions).map(item =>
    buildUnsentInteraction(item, user),
  );
  return [...pendingInteractions.reverse(), ...interactions];
}
