import { usePendingItems } from './usePendingItems';
import { getWriteStage } from '../redux/sendQueue/writeProperties';
import type { VehicleSummary } from '../services/generated/api';
import { STAGES } from '../utils/stages';

/** Returns a predicate for whether materials can be recovered from a vehicle, once its queued moves are sent. */
export function useHasReachedYard(): (vehicle: VehicleSummary) => boolean {
  const receivedIds = usePendingItems(['advanceStage'])
    .filter(({ write }) => getWriteStage(write) === 'received_at_yard')
    .map(({ write }) => write.vehicleId);
  return ({ id, stage, cancelledAt }) =>
    !cancelledAt && (STAGES.indexOf(stage) >= STAGES.indexOf('received_at_yard') || receivedIds.includes(id));
}
