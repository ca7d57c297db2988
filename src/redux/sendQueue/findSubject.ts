import { selectQueueItems } from './unsentWorkSlice';
import { getWriteDefinition, type QueueableWrite, type WriteSubject } from './writeDefinitions';
import { i18n } from '../../i18n';
import type { LeadSubject } from '../../services/generated/api';
import { formatTaskTitle } from '../../utils/formatNames';
import { selectCachedResponses } from '../offlineCache/cachedResponses';
import { selectSavedLeads, selectSavedTasks, selectSavedVehicles } from '../offlineCache/savedRows';
import type { RootState } from '../rootReducer';

export function toWriteSubject({ customerName, registrationNumber }: LeadSubject): WriteSubject {
  return { name: customerName, registrationNumber };
}

/** Returns the subject of `write` from the cache. It is stored with the item, since the cache evicts entries. */
export function findSubject(state: RootState, write: QueueableWrite): WriteSubject {
  const { target } = getWriteDefinition(write);
  return 'id' in target
    ? (findTargetSubject(state, target.id) ?? { name: '', registrationNumber: null })
    : target;
}

/** Returns the subject of a saved or unsent lead, task or vehicle. */
export function findTargetSubject(state: RootState, targetId: string): WriteSubject | undefined {
  const isTarget = ({ id }: { id: string }) => id === targetId;
  const task = selectSavedTasks(state).find(isTarget);
  if (task) {
    return { name: formatTaskTitle(task, i18n.t), registrationNumber: null };
  }
  const lead =
    selectSavedLeads(state).find(isTarget) ??
    selectSavedVehicles(state).find(isTarget)?.subject ??
    selectCachedResponses(state, 'getPickup').find(pickup =>
      [pickup.leadId, pickup.vehicleId].includes(targetId),
    )?.subject;
  return lead ? toWriteSubject(lead) : selectQueueItems(state).find(isTarget)?.subject;
}
