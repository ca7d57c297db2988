import type { QueueableWrite, WriteSubject } from './types';
import { getTargetId } from './writeProperties';
import type { LeadSubject } from '../../services/generated/api';
import { selectCachedResponses } from '../offlineCache/cachedResponses';
import type { RootState } from '../rootReducer';

export function toWriteSubject(
  lead: Pick<LeadSubject, 'customerName'> & Partial<Pick<LeadSubject, 'registrationNumber'>>,
): WriteSubject {
  return { name: lead.customerName, registrationNumber: lead.registrationNumber || null };
}

/** Reads the write's target from the cache at submission, because it may be evicted before it is displayed. */
export function findSubject(state: RootState, id: string, write: QueueableWrite): WriteSubject {
  if (write.type === 'createLead') {
    return toWriteSubject(write.body);
  }
  if (write.type === 'createTask') {
    return { name: write.body.title, registrationNumber: null };
  }
  const targetId = getTargetId({ id, write });
  const isTarget = (entity: { id: string }) => entity.id === targetId;
  if ('taskId' in write) {
    const listedTasks = selectCachedResponses(state, 'listTaskPages').flatMap(list =>
      list.pages.flatMap(page => page.items),
    );
    const task = [...selectCachedResponses(state, 'getTask'), ...listedTasks].find(isTarget);
    return { name: task?.title ?? '', registrationNumber: null };
  }
  const lead =
    selectCachedResponses(state, 'getLead').find(isTarget) ??
    selectCachedResponses(state, 'getVehicle').find(isTarget)?.subject ??
    selectCachedResponses(state, 'getPickup').find(pickup =>
      [pickup.leadId, pickup.vehicleId].includes(targetId),
    )?.subject;
  return toWriteSubject(lead ?? { customerName: '' });
}
