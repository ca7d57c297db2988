import { defaultSerializeQueryArgs } from '@reduxjs/toolkit/query';

import type { CachedEndpointName, CachedResponse } from './cachedResponses';
import type { CacheEntry } from './offlineCacheSlice';
import { APP_VERSION } from '../../services/appVersion';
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

function addDigest(entry: CacheEntry, value: string | undefined): CacheEntry {
  return value ? { ...entry, digest: { value, appVersion: APP_VERSION } } : entry;
}

/** Returns a function that builds the entry of one field of `response`, or none if the server omitted it. */
function createPartBuilder<Response extends OfflineWork | OfflineReference>(response: Response) {
  return <Field extends keyof Response & string>(
    field: Field,
    build: (part: NonNullable<Response[Field]>) => CacheEntry,
  ): CacheEntry[] => {
    const part = response[field];
    return part ? [addDigest(build(part), response.digests[field])] : [];
  };
}

/** Returns the entries of `work` in priority order, because the last are evicted first. */
export function buildWorkEntries(work: OfflineWork): CacheEntry[] {
  const buildPart = createPartBuilder(work);
  const buildDetails = (endpointName: DetailEndpointName, details: { id: string }[]) =>
    details.map(detail => addDigest(buildDetailEntry(endpointName, detail), work.digests[detail.id]));
  return [
    buildPart('assignedPickupPage', page => buildEntry('listAssignedPickupPages', toPages(page))),
    buildPart('dueFollowUpPage', page => buildEntry('listDueFollowUpPages', toPages(page))),
    buildPart('queuedVehiclePage', page => buildEntry('listQueuedVehiclePages', toPages(page))),
    buildPart('unreadMentionPage', page => buildEntry('listUnreadMentionPages', toPages(page))),
    buildPart('notificationPage', page => buildEntry('listNotificationPages', toPages(page))),
    buildPart('notificationSettings', settings => buildEntry('listNotificationSettings', settings)),
    buildDetails('getPickup', work.pickups),
    buildDetails('getVehicle', work.vehicles),
    buildDetails('getTask', work.tasks),
    buildDetails('getLead', work.leads),
  ].flat();
}

export function buildReferenceEntries(reference: OfflineReference): CacheEntry[] {
  const buildPart = createPartBuilder(reference);
  return [
    buildPart('stageCatalog', catalog => buildEntry('getStageCatalog', catalog)),
    buildPart('followUpRules', rules => buildEntry('listFollowUpRules', rules)),
    buildPart('rates', rates => buildEntry('listRates', rates)),
    buildPart('vehicleModels', models => buildEntry('listVehicleModels', models)),
    buildPart('users', users => buildEntry('listUsers', users)),
    buildPart('leadPage', page => buildEntry('listLeadPages', toPages(page), { search: '' })),
    buildPart('taskPage', page => buildEntry('listTaskPages', toPages(page), { view: 'mine' })),
    buildPart('vehiclePage', page => buildEntry('listVehiclePages', toPages(page), { search: '' })),
    buildPart('vehicleCounts', counts =>
      buildEntry('countVehicles', { isClosedCountPartial: false, ...counts }, { search: '' }),
    ),
  ].flat();
}
