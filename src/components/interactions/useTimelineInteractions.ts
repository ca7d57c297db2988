import { useUnlistedItems } from '../../hooks/usePendingItems';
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

/** Returns the user's interactions that `interactions` lacks, newest first, followed by `interactions`. */
export function useTimelineInteractions(
  leadId: string,
  interactions: InteractionDetail[],
): TimelineInteraction[] {
  const user = useProfile();
  const unlistedInteractions = useUnlistedItems('logInteraction', leadId, interactions).map(
    ({ item, isPending }) => ({ ...buildUnsentInteraction(item, user), isPending }),
  );
  return [...unlistedInteractions.reverse(), ...interactions];
}
