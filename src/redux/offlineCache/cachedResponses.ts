import { weakMapMemoize } from '@reduxjs/toolkit';
import { z } from 'zod';

import { type CacheEntry, selectCacheEntries } from './offlineCacheSlice';
import * as schemas from '../../services/generated/zod.gen';
import type { RootState } from '../rootReducer';

function buildPagesSchema<PageSchema extends z.ZodType>(pageSchema: PageSchema) {
  return z.object({ pages: z.array(pageSchema), pageParams: z.array(z.string()) });
}

/** The queries that are available offline. */
const CACHED_SCHEMAS = {
  countVehicles: schemas.zVehicleCounts,
  getHome: schemas.zHome,
  getLead: schemas.zLeadDetail,
  getMaterialSummary: schemas.zMaterialSummary,
  getPickup: schemas.zPickupDetail,
  getPickupBoard: schemas.zPickupBoard,
  getProfile: schemas.zUserProfile,
  getStageCatalog: schemas.zStageCatalog,
  getTask: schemas.zTaskDetail,
  getUnreadSummary: schemas.zUnreadSummary,
  getVehicle: schemas.zVehicleDetail,
  getVehiclePayments: schemas.zVehiclePayments,
  listAssignedPickupPages: buildPagesSchema(schemas.zAssignedPickupPage),
  listDueFollowUpPages: buildPagesSchema(schemas.zDueFollowUpPage),
  listFollowUpRules: schemas.zListFollowUpRulesResponse,
  listLeadPages: buildPagesSchema(schemas.zLeadPage),
  listMaterialEntryPages: buildPagesSchema(schemas.zMaterialEntryPage),
  listNotificationPages: buildPagesSchema(schemas.zNotificationPage),
  listNotificationSettings: schemas.zListNotificationSettingsResponse,
  listQueuedVehiclePages: buildPagesSchema(schemas.zVehiclePage),
  listRates: schemas.zListRatesResponse,
  listRecyclers: schemas.zListRecyclersResponse,
  listReminders: schemas.zListRemindersResponse,
  listTaskPages: buildPagesSchema(schemas.zTaskPage),
  listTeamTaskPages: buildPagesSchema(schemas.zTaskPage),
  listUnreadMentionPages: buildPagesSchema(schemas.zUnreadMentionPage),
  listUsers: schemas.zListUsersResponse,
  listVehicleModels: schemas.zListVehicleModelsResponse,
  listVehiclePages: buildPagesSchema(schemas.zVehiclePage),
};

export type CachedEndpointName = keyof typeof CACHED_SCHEMAS;
export type CachedResponse<Name extends CachedEndpointName> = z.infer<(typeof CACHED_SCHEMAS)[Name]>;

export function isCachedEndpoint(endpointName: string): endpointName is CachedEndpointName {
  return endpointName in CACHED_SCHEMAS;
}

/** False for an entry that another version of the app stored in a different shape. */
export const isValidEntry = weakMapMemoize(
  ({ endpointName, data }: CacheEntry): boolean =>
    isCachedEndpoint(endpointName) && CACHED_SCHEMAS[endpointName].safeParse(data).success,
);

export function selectCachedResponses<Name extends CachedEndpointName>(
  state: RootState,
  ...endpointNames: Name[]
): CachedResponse<Name>[] {
  return selectCacheEntries(state)
    .filter(entry => endpointNames.some(name => name === entry.endpointName) && isValidEntry(entry))
    .map(entry => entry.data as CachedResponse<Name>);
}
