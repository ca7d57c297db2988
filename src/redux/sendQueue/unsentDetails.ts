import type { QueueItem } from './types';
import type { WriteSubject } from './writeDefinitions';
import type { LeadDetail, TaskDetail, UserProfile, UserReference } from '../../services/generated/api';
import { parsePhone } from '../../utils/phones';

/** Returns the lead that `item` creates. It permits only the actions that can be queued. */
export function buildUnsentLead(
  { id, write: { body }, submittedAtMs }: QueueItem<'createLead'>,
  owner: UserProfile,
): LeadDetail {
  const createdAt = new Date(submittedAtMs).toISOString();
  return {
    id,
    customerId: null,
    customerName: body.customerName,
    phone: parsePhone(body.phone, owner.phoneRegion) ?? body.phone,
    formattedPhone: body.phone,
    secondPhone: body.secondPhone && (parsePhone(body.secondPhone, owner.phoneRegion) ?? body.secondPhone),
    formattedSecondPhone: body.secondPhone,
    address: body.address ?? '',
    notes: body.notes ?? '',
    source: body.source,
    registrationNumber: body.registrationNumber?.toUpperCase() || null,
    isUnregistered: false,
    category: body.category,
    make: body.make ?? '',
    model: body.model ?? '',
    year: body.year ?? null,
    fuel: body.fuel ?? null,
    quotedPricePaise: body.quotedPricePaise ?? null,
    owner,
    status: 'new',
    revision: 0,
    nextFollowUpAt: null,
    lostReason: null,
    resolvedAt: null,
    erasedAt: null,
    createdAt,
    updatedAt: createdAt,
    vehicleId: null,
    cancelledVehicles: [],
    interactions: [],
    statusChanges: [],
    ownerChanges: [],
    otherLeads: [],
    isIdentityLocked: false,
    canChangeStatus: true,
    canChangeOwner: false,
    canConvert: false,
    canDelete: false,
    canEdit: false,
    canEraseCustomer: false,
  };
}

interface TaskContext {
  creator: UserReference;
  users: UserReference[];
  relatedSubject?: WriteSubject;
}

/** Returns the task that `item` creates. It permits only the actions that can be queued. */
export function buildUnsentTask(
  { id, write: { body }, submittedAtMs }: QueueItem<'createTask'>,
  { creator, users, relatedSubject }: TaskContext,
): TaskDetail {
  const isAssignee = body.assigneeId === creator.id;
  return {
    id,
    kind: 'manual',
    title: body.title,
    description: body.description ?? '',
    assignee: [creator, ...users].find(user => user.id === body.assigneeId) ?? {
      id: body.assigneeId,
      name: '',
    },
    creator,
    dueAt: body.dueAt,
    priority: body.priority ?? 'normal',
    status: 'open',
    revision: 0,
    createdAt: new Date(submittedAtMs).toISOString(),
    doneAt: null,
    erasedAt: null,
    relatedType: body.relatedType ?? 'none',
    relatedId: body.relatedId ?? null,
    pickupId: null,
    subject: relatedSubject
      ? { customerName: relatedSubject.name, registrationNumber: relatedSubject.registrationNumber }
      : null,
    comments: [],
    changes: [],
    isAgentUnavailable: false,
    canStart: isAssignee,
    canComplete: isAssignee,
    canOpenRelated: relatedSubject !== undefined,
    canOpenPickup: false,
    canEdit: false,
    canReopen: false,
  };
}
