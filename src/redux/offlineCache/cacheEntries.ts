import { defaultSerializeQueryArgs } from '@reduxjs/toolkit/query';

import type { CachedEndpointName, CachedResponse } from './cachedResponses';
import type { CacheEntry } from './offlineCacheSlice';
import type { OfflineReference, OfflineWork } from '../../services/generated/api';
import { cursorPaginationOptions, type Page } from '../../services/pagination';

const BYTES_PER_CODE_UNIT = 2;

/** The name of each detail query's argument. */
const DETAIL_ARGUMENTS = {
  getPickup: 'pickupId',
  getVehicle: 'vehicleId',
  getTask: 'taskId',
  getLead: 'leadId',
} as const;

export type DetailEndpointName = keyof typeof DETAIL_ARGUMENTS;
export const DETAIL_ENDPOINT_NAMES = Object.keys(DETAIL_ARGUMENTS) as DetailEndpointName[];

export function getSizeBytes(data: unknown): number {
  return JSON.stringify(data).length * BYTES_PER_CODE_UNIT;
}

/** Returns the entry that the query would have stored after receiving `data`. */
function buildUntypedEntry(endpointName: string, data: unknown, queryArgs?: object): CacheEntry {
  // The default serializer does not read the definition.
  const queryCacheKey = defaultSerializeQueryArgs({
    endpointName,
    queryArgs,
    endpointDefinition: {} as never,
  });
  return { queryCacheKey, endpointName, data, sizeBytes: getSizeBytes(data) };
}

export const buildEntry: <Name extends CachedEndpointName>(
  endpointName: Name,
  data: CachedResponse<Name>,
  queryArgs?: object,
) => CacheEntry = buildUntypedEntry;

export function buildDetailArgument(endpointName: DetailEndpointName, itemId: string): object {
  return { [DETAIL_ARGUMENTS[endpointName]]: itemId };
}

export function buildDetailEntry(endpointName: DetailEndpointName, detail: { id: string }): CacheEntry {
  return buildUntypedEntry(endpointName, detail, buildDetailArgument(endpointName, detail.id));
}

export function toPages<Item>(firstPage: Page<Item>) {
  return { pages: [firstPage], pageParams: [cursorPaginationOptions.initialPageParam] };
}

/** Returns the entries of `work` in priority order, because the last are evicted first. */
export function buildWorkEntries(work: OfflineWork): CacheEntry[] {
  return [
    buildEntry('listAssignedPickupPages', toPages(work.assignedPickupPage)),
    buildEntry('listDueFollowUpPages', toPages(work.dueFollowUpPage)),
    buildEntry('listQueuedVehiclePages', toPages(work.queuedVehiclePage)),
    buildEntry('listUnreadMentionPages', toPages(work.unreadMentionPage)),
    ...(work.notificationPage ? [buildEntry('listNotificationPages', toPages(work.notificationPage))] : []),
    ...(work.notificationSettings ? [buildEntry('listNotificationSettings', work.notificationSettings)] : []),
    ...work.pickups.map(pickup => buildDetailEntry('getPickup', pickup)),
    ...work.vehicles.map(vehicle => buildDetailEntry('getVehicle', vehicle)),
    ...work.tasks.map(task => buildDetailEntry('getTask', task)),
    ...work.leads.map(lead => buildDetailEntry('getLead', lead)),
  ];
}

export function buildReferenceEntries(reference: OfflineReference): CacheEntry[] {
  return [
    buildEntry('getStageCatalog', reference.stageCatalog),
    buildEntry('listFollowUpRules', reference.followUpRules),
    buildEntry('listRates', reference.rates ?? []),
    buildEntry('listVehicleModels', reference.vehicleModels ?? []),
    buildEntry('listUsers', reference.users),
    buildEntry('listLeadPages', toPages(reference.leadPage), { search: '' }),
    buildEntry('listTaskPages', toPages(reference.taskPage), { view: 'mine' }),
    buildEntry('listVehiclePages', toPages(reference.vehiclePage), { search: '' }),
    buildEntry('countVehicles', reference.vehicleCounts, { search: '' }),
  ];
}
