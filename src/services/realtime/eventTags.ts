import type { ServerEvent } from './EventSocket';
import { type CacheTag, DAY_FIGURES_TAG } from '../baseApi';
import { getChangedItemTags } from '../pagination';

/** Every tag type that `getEventTags` can return. */
export const LIVE_TAGS: CacheTag[] = [
  'Dashboard',
  'Home',
  'Inbox',
  'Lead',
  'LeadList',
  'Materials',
  'Pickup',
  'Profile',
  'Task',
  'TaskList',
  'User',
  'Vehicle',
  'VehicleList',
];

export function getEventTags(event: ServerEvent, signedInUserId: string): CacheTag[] {
  switch (event.type) {
    case 'vehicle.stage':
      return [
        { type: 'Vehicle', id: event.vehicleId },
        ...getChangedItemTags('VehicleList', event.vehicleId),
        'Home',
      ];
    case 'lead.changed':
      return [{ type: 'Lead', id: event.leadId }, ...getChangedItemTags('LeadList', event.leadId)];
    case 'pickup.changed':
      return [{ type: 'Pickup', id: event.pickupId }];
    case 'task.changed':
      return [{ type: 'Task', id: event.taskId }, ...getChangedItemTags('TaskList', event.taskId), 'Home'];
    case 'work.changed':
      return ['Lead', 'LeadList', 'Task', 'TaskList', 'Home'];
    case 'schedule.changed':
      return ['Home'];
    case 'user.changed':
      // A new role changes what every response contains.
      return event.userId === signedInUserId ? LIVE_TAGS : ['User'];
    case 'dashboard.tick':
      return ['Dashboard', DAY_FIGURES_TAG];
    case 'materials.changed':
      return ['Materials'];
    case 'inbox.changed':
      return ['Inbox'];
    case 'customer.erased':
    case 'push.sent':
    case 'heartbeat':
      return [];
  }
}
