import { isAnyOf } from '@reduxjs/toolkit';

import { erasuresReceived, roleChanged } from './offlineCacheSlice';
import type { Home } from '../../services/generated/api';
import { homeApi } from '../../services/homeApi';
import { leadsApi } from '../../services/leadsApi';
import { pickupsApi } from '../../services/pickupsApi';
import { tasksApi } from '../../services/tasksApi';
import { usersApi } from '../../services/usersApi';
import { vehiclesApi } from '../../services/vehiclesApi';
import { selectUserId, signedOut } from '../authSlice';
import { selectIsConnected } from '../deviceListeners';
import type { AppThunk, StartListening } from '../rootReducer';

const MAX_PREFETCH_AGE_MS = 15 * 60 * 1000;
const OPTIONS = { subscribe: false, forceRefetch: true };

const { getLead, listFollowUpRules, listLeadPages } = leadsApi.endpoints;
const { getPickup } = pickupsApi.endpoints;
const { getTask, listTaskPages } = tasksApi.endpoints;
const { listUsers } = usersApi.endpoints;
const { countVehicles, getStageCatalog, getVehicle, listVehiclePages } = vehiclesApi.endpoints;

/** A detail's `key` contains its row on Home, so a changed row is fetched again at once. */
type Prefetch = [key: unknown, request: AppThunk<Promise<{ isSuccess: boolean }>>];

/** In order of importance, because the connection may not last. */
function listPrefetches({ pickups, vehicles, followUps, tasks, teamTasks, mentions }: Home): Prefetch[] {
  return [
    ['stages', getStageCatalog.initiate(undefined, OPTIONS)],
    ...pickups.flatMap((pickup): Prefetch[] => [
      [pickup, getPickup.initiate({ pickupId: pickup.id }, OPTIONS)],
      [['vehicle', pickup], getVehicle.initiate({ vehicleId: pickup.vehicleId }, OPTIONS)],
    ]),
    ...vehicles.map((vehicle): Prefetch => [
      vehicle,
      getVehicle.initiate({ vehicleId: vehicle.id }, OPTIONS),
    ]),
    ...followUps.map((lead): Prefetch => [lead, getLead.initiate({ leadId: lead.id }, OPTIONS)]),
    ...[...tasks, ...teamTasks].map((task): Prefetch => [
      task,
      getTask.initiate({ taskId: task.id }, OPTIONS),
    ]),
    ...mentions.map((mention): Prefetch => [mention, getTask.initiate({ taskId: mention.taskId }, OPTIONS)]),
    ['followUpRules', listFollowUpRules.initiate(undefined, OPTIONS)],
    ['users', listUsers.initiate(undefined, OPTIONS)],
    ['vehicles', listVehiclePages.initiate({ search: '' }, OPTIONS)],
    ['vehicleCounts', countVehicles.initiate({ search: '' }, OPTIONS)],
    ['leads', listLeadPages.initiate({ search: '' }, OPTIONS)],
    ['tasks', listTaskPages.initiate({ view: 'mine' }, OPTIONS)],
  ];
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
        selectIsConnected(getState());

      // One request at a time leaves a weak connection to the screen in use.
      for (const [key, request] of listPrefetches(home)) {
        const serializedKey = JSON.stringify([userId, key]);
        const isStale = Date.now() - (fetchTimesMs.get(serializedKey) ?? 0) > MAX_PREFETCH_AGE_MS;
        if (isStale && canContinue() && (await dispatch(request)).isSuccess) {
          fetchTimesMs.set(serializedKey, Date.now());
        }
      }
    },
  });
}
