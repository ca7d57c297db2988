import { usePendingItems } from '../../hooks/usePendingItems';
import { getWriteStage } from '../../redux/sendQueue/writeProperties';
import type { Handover, VehicleDetail } from '../../services/generated/api';
import type { ReadyMessage } from '../messages/types';
import { listHandoverTerms } from '../vehicles/handoverTerms';

interface Collection {
  occurredAt: string;
  handover?: Handover | null;
}

function buildReceiptMessage(
  { occurredAt, handover }: Collection,
  agreedPricePaise: number | null,
): ReadyMessage {
  const pricePaise = handover?.priceReduction?.pricePaise ?? agreedPricePaise;
  return {
    kind: 'receipt',
    buildBody: ({ t, vehicle, formatDay }) =>
      [
        t('pickups.receipt.message', { vehicle, day: formatDay(occurredAt) }),
        ...listHandoverTerms(handover ?? {}, pricePaise, t),
        t('pickups.receipt.disclaimer'),
      ].join('\n'),
  };
}

/** Returns the receipt of the vehicle's collection, even a queued one, or undefined if it has none. */
export function useReceiptMessage(vehicle: VehicleDetail): ReadyMessage | undefined {
  const pendingMove = usePendingItems(['advanceStage'], vehicle.id).find(
    ({ write }) => getWriteStage(write) === 'collected',
  );
  const collection =
    vehicle.evidence.find(({ stage }) => stage === 'collected') ??
    (pendingMove && {
      occurredAt: new Date(pendingMove.submittedAtMs).toISOString(),
      handover: pendingMove.write.body.handover,
    });
  return collection && !vehicle.cancelledAt
    ? buildReceiptMessage(collection, vehicle.agreedPricePaise)
    : undefined;
}
