import { useHoldReason } from '../../hooks/useHoldReason';
import { usePendingItems } from '../../hooks/usePendingItems';
import { useAppSelector } from '../../redux/hooks';
import { selectVisibleItems } from '../../redux/sendQueue/selectors';
import { getTargetId, getWriteStage } from '../../redux/sendQueue/writeProperties';
import type { Stage, VehicleDetail } from '../../services/generated/api';
import { STAGES } from '../../utils/stages';

/** Returns the vehicle's queued moves, and the stage that it can enter after them. */
export function useStageMoves(vehicle: VehicleDetail) {
  const holdReason = useHoldReason(vehicle.id, vehicle.holdReason);
  const pendingMoves = usePendingItems(['advanceStage'], vehicle.id);
  // The queue sends no later write for the vehicle until the user has resolved a rejected one.
  const hasRejectedWrite = useAppSelector(state =>
    selectVisibleItems(state).some(item => item.rejection && getTargetId(item) === vehicle.id),
  );
  const isBlocked = holdReason !== null || vehicle.cancelledAt !== null || hasRejectedWrite;

  const findPendingMove = (stage: Stage) => pendingMoves.find(move => getWriteStage(move.write) === stage);
  const laterStages = STAGES.slice(STAGES.indexOf(vehicle.stage) + 1);
  const nextStage = isBlocked ? undefined : laterStages.find(stage => !findPendingMove(stage));
  return { nextStage, findPendingMove, hasRejectedWrite };
}
