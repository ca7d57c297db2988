import { usePendingItems } from './usePendingItems';
import { getWriteStage } from '../redux/sendQueue/writeProperties';
import type { PickupStatus, TaskStatus, TaskSummary } from '../services/generated/api';
import { isPickupOpen } from '../utils/isPickupOpen';

export interface PickupReference {
  id: string;
  vehicleId: string;
  status: PickupStatus;
}

/** Returns a function that gives the status that unsent writes will give an open pickup. */
export function usePendingPickupStatusLookup(): (pickup: PickupReference) => PickupStatus | undefined {
  const items = usePendingItems(['startPickup', 'failPickup', 'advanceStage']);
  return ({ id, vehicleId, status }) => {
    const statuses = items.flatMap(({ write }): PickupStatus[] => {
      if (write.type === 'advanceStage') {
        return write.vehicleId === vehicleId && getWriteStage(write) === 'collected' ? ['collected'] : [];
      }
      return write.pickupId === id ? [write.type === 'startPickup' ? 'en_route' : 'failed'] : [];
    });
    return isPickupOpen(status) ? statuses.at(-1) : undefined;
  };
}

export function usePendingPickupStatus(pickup: PickupReference): PickupStatus | undefined {
  return usePendingPickupStatusLookup()(pickup);
}

/** Returns the status that unsent writes will give the lead's due follow-up. */
export function usePendingFollowUpStatus(leadId: string): TaskStatus | undefined {
  return usePendingItems(['logInteraction', 'changeLeadStatus'], leadId)
    .flatMap(({ write }): TaskStatus[] => {
      if (write.type === 'logInteraction') {
        return write.body.outcome ? ['done'] : [];
      }
      return write.body.status === 'lost' ? ['cancelled'] : [];
    })
    .at(0);
}

const PICKUP_TASK_STATUSES: Record<PickupStatus, TaskStatus> = {
  scheduled: 'open',
  en_route: 'in_progress',
  collected: 'done',
  failed: 'cancelled',
  cancelled: 'cancelled',
};

/**
 * Returns the task's status and actions once its unsent writes, or those of its pickup or lead, are accepted.
 */
export function usePendingTaskState(task: TaskSummary) {
  const lastWrite = usePendingItems(['startTask', 'completeTask'], task.id).at(-1)?.write;
  const pickupStatus = usePendingPickupStatus({
    id: task.pickupId ?? '',
    vehicleId: task.relatedId ?? '',
    status: 'scheduled',
  });
  const followUpStatus = usePendingFollowUpStatus(task.relatedId ?? '');
  let pendingStatus: TaskStatus | undefined;
  if (followUpStatus && task.kind === 'follow_up' && task.canComplete) {
    pendingStatus = followUpStatus;
  } else if (lastWrite) {
    pendingStatus = lastWrite.type === 'startTask' ? 'in_progress' : 'done';
  } else if (pickupStatus && task.kind === 'pickup' && task.canComplete) {
    pendingStatus = PICKUP_TASK_STATUSES[pickupStatus];
  }
  return {
    isPending: pendingStatus !== undefined,
    status: pendingStatus ?? task.status,
    canStart: task.canStart && !pendingStatus,
    canComplete: task.canComplete && (!pendingStatus || pendingStatus === 'in_progress'),
  };
}
