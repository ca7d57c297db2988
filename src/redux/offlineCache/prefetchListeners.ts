import { isAnyOf } from '@reduxjs/toolkit';

import { selectCachedResponses } from './cachedResponses';
import { erasuresReceived, roleChanged } from './offlineCacheSlice';
import { FORCE_FETCH_OPTIONS } from '../../services/baseApi';
import type { AssignedPickup, Home, VehicleSummary } from '../../services/generated/api';
import { homeApi } from '../../services/homeApi';
import { leadsApi } from '../../services/leadsApi';
import { pickupsApi } from '../../services/pickupsApi';
import { tasksApi } from '../../services/tasksApi';
import { usersApi } from '../../services/usersApi';
import { vehiclesApi } from '../../services/vehiclesApi';
import { selectUserId, signedOut } from '../authSlice';
import { selectCanReachServer } from '../deviceListeners';
import type { AppThunk, RootState, StartListening } from '../rootReducer';

const MAX_PREFETCH_AGE_MS = 15 * 60 * 1000;

const { listAssignedPickupPages, listQueuedVehiclePages } = homeApi.endpoints;
const { getLead, listFollowUpRules, listLeadPages } = leadsApi.endpoints;
const { getPickup } = pickupsApi.endpoints;
const { getTask, listTaskPages } = tasksApi.endpoints;
const { listUsers } = usersApi.endpoints;
const { countVehicles, getStageCatalog, getVehicle, listVehiclePages } = vehiclesApi.endpoints;

/** The `key` of a detail query contains its row on Home, so a changed row bypasses `MAX_PREFETCH_AGE_MS`. */
type Prefetch = [key: unknown, request: AppThunk<Promise<{ isSuccess: boolean }>>];

function listPickupAndVehiclePrefetches(pickups: AssignedPickup[], vehicles: VehicleSummary[]): Prefetch[] {
  return [
    ...pickups.flatMap((pickup): Prefetch[] => [
      [pickup, getPickup.initiate({ pickupId: pickup.id }, FORCE_FETCH_OPTIONS)],
      [['vehicle', pickup], getVehicle.initiate({ vehicleId: pickup.vehicleId }, FORCE_FETCH_OPTIONS)],
    ]),
    ...vehicles.map((vehicle): Prefetch => [
      vehicle,
      getVehicle.initiate({ vehicleId: vehicle.id }, FORCE_FETCH_OPTIONS),
    ]),
  ];
}

/** Returns the prefetches in priority order, because prefetching stops when the connection is lost. */
function listPrefetches({ pickups, vehicles, followUps, tasks, teamTasks, mentions }: Home): Prefetch[] {
  return [
    ['stages', getStageCatalog.initiate(undefined, FORCE_FETCH_OPTIONS)],
    ...listPickupAndVehiclePrefetches(pickups, vehicles),
    ...followUps.map((lead): Prefetch => [lead, getLead.initiate({ leadId: lead.id }, FORCE_FETCH_OPTIONS)]),
    ...[...tasks, ...teamTasks].map((task): Prefetch => [
      task,
      getTask.initiate({ taskId: task.id }, FORCE_FETCH_OPTIONS),
    ]),
    ...mentions.map((mention): Prefetch => [
      mention,
      getTask.initiate({ taskId: mention.taskId }, FORCE_FETCH_OPTIONS),
    ]),
    ['followUpRules', listFollowUpRules.initiate(undefined, FORCE_FETCH_OPTIONS)],
    ['users', listUsers.initiate(undefined, FORCE_FETCH_OPTIONS)],
    ['vehicles', listVehiclePages.initiate({ search: '' }, FORCE_FETCH_OPTIONS)],
    ['vehicleCounts', countVehicles.initiate({ search: '' }, FORCE_FETCH_OPTIONS)],
    ['leads', listLeadPages.initiate({ search: '' }, FORCE_FETCH_OPTIONS)],
    ['tasks', listTaskPages.initiate({ view: 'mine' }, FORCE_FETCH_OPTIONS)],
  ];
}

function hasMorePickups({ counts, pickups }: Home): boolean {
  return counts.pickups > pickups.length;
}

function hasMoreWaitingVehicles({ counts, vehicles, vehicleQueue }: Home): boolean {
  return vehicleQueue === 'waiting' && counts.vehicles > vehicles.length;
}

/** Returns the "See all" lists of the sections that are used offline. */
function listSectionPrefetches(home: Home): Prefetch[] {
  const { counts, pickups, vehicles } = home;
  const prefetches: Prefetch[] = [];
  if (hasMorePickups(home)) {
    prefetches.push([
      [counts.pickups, pickups],
      listAssignedPickupPages.initiate(undefined, FORCE_FETCH_OPTIONS),
    ]);
  }
  if (hasMoreWaitingVehicles(home)) {
    prefetches.push([
      [counts.vehicles, vehicles],
      listQueuedVehiclePages.initiate(undefined, FORCE_FETCH_OPTIONS),
    ]);
  }
  return prefetches;
}

/** Returns the details of the rows on the cached first pages of those lists. */
function listSectionRowPrefetches(home: Home, state: RootState): Prefetch[] {
  const pickups = selectCachedResponses(state, 'listAssignedPickupPages')[0]?.pages[0]?.items ?? [];
  const vehicles = selectCachedResponses(state, 'listQueuedVehiclePages')[0]?.pages[0]?.items ?? [];
  return listPickupAndVehiclePrefetches(
    hasMorePickups(home) ? pickups : [],
    hasMoreWaitingVehicles(home) ? vehicles : [],
  );
}

export function addPrefetchListeners(startListening: StartListening): void {
  const fetchTimesMs = new Map<string, number>();

  startListening({
    matcher: isAnyOf(signedOut, roleChanged, erasuresReceived),
    effect: () => fetchTimesMs.clear(),
  });

  startListening({
    matcher: homeApi.endpoints.getHome.matchFulfilled,
    effect: async ({ payload: home }, { cancelActiveListeners, dispatch, getState, signal }) => {
      cancelActiveListeners();
      const userId = selectUserId(getState());
      const canContinue = () =>
        !signal.aborted &&
        userId !== null &&
        selectUserId(getState()) === userId &&
        selectCanReachServer(getState());

      // Sequential requests leave most of the bandwidth to the queries of the open screen.
      async function runPrefetches(prefetches: Prefetch[]): Promise<void> {
        for (const [key, request] of prefetches) {
          const serializedKey = JSON.stringify([userId, key]);
          const isStale = Date.now() - (fetchTimesMs.get(serializedKey) ?? 0) > MAX_PREFETCH_AGE_MS;
          if (isStale && canContinue() && (await dispatch(request)).isSuccess) {
            fetchTimesMs.set(serializedKey, Date.now());
          }
        }
      }

      await runPrefetches(listPrefetches(home));
      await runPrefetches(listSectionPrefetches(home));
      await runPrefetches(listSectionRowPrefetches(home, getState()));
    },
  });
}
