/** Finds an item's row in the lists that are loaded, for its detail screen to show while it loads. */

import type { RootState } from './rootReducer';
import type {
  AssignedPickup,
  DueFollowUp,
  Home,
  PickupBoard,
  SearchResults,
  TaskDetail,
  TaskSummary,
  VehicleDetail,
  VehicleSummary,
} from '../services/generated/api';
import type { Page } from '../services/pagination';

export type ListedLead = DueFollowUp;
export type ListedPickup = Pick<
  AssignedPickup,
  'id' | 'vehicleId' | 'subject' | 'status' | 'scheduledAt' | 'slot'
>;

interface Responses {
  getHome: Home;
  getPickupBoard: PickupBoard;
  getTask: TaskDetail;
  getVehicle: VehicleDetail;
  searchRecords: SearchResults;
}

interface PagedRows {
  listAssignedPickupPages: ListedPickup;
  listDueFollowUpPages: ListedLead;
  listLeadPages: ListedLead;
  listQueuedVehiclePages: VehicleSummary;
  listTaskPages: TaskSummary;
  listVehiclePages: VehicleSummary;
}

function selectQueryData(state: RootState, endpointName: string): unknown[] {
  return Object.values(state.api.queries).flatMap(query =>
    query?.endpointName === endpointName && query.data !== undefined ? [query.data] : [],
  );
}

function selectResponses<Name extends keyof Responses>(state: RootState, name: Name): Responses[Name][] {
  return selectQueryData(state, name) as Responses[Name][];
}

function selectPagedRows<Name extends keyof PagedRows>(state: RootState, name: Name): PagedRows[Name][] {
  const lists = selectQueryData(state, name) as { pages: Page<PagedRows[Name]>[] }[];
  return lists.flatMap(({ pages }) => pages.flatMap(({ items }) => items));
}

export function selectListedLead(state: RootState, leadId: string): ListedLead | undefined {
  return [
    ...selectPagedRows(state, 'listLeadPages'),
    ...selectPagedRows(state, 'listDueFollowUpPages'),
    ...selectResponses(state, 'getHome').flatMap(home => home.followUps),
    ...selectResponses(state, 'searchRecords').flatMap(results => results.leads),
  ].find(({ id }) => id === leadId);
}

export function selectListedVehicle(state: RootState, vehicleId: string): VehicleSummary | undefined {
  return [
    ...selectPagedRows(state, 'listVehiclePages'),
    ...selectPagedRows(state, 'listQueuedVehiclePages'),
    ...selectResponses(state, 'getHome').flatMap(home => home.vehicles),
    ...selectResponses(state, 'searchRecords').flatMap(results => results.vehicles),
  ].find(({ id }) => id === vehicleId);
}

export function selectListedTask(state: RootState, taskId: string): TaskSummary | undefined {
  return [
    ...selectPagedRows(state, 'listTaskPages'),
    ...selectResponses(state, 'getHome').flatMap(home => [...home.tasks, ...home.teamTasks]),
    ...selectResponses(state, 'searchRecords').flatMap(results => results.tasks),
  ].find(({ id }) => id === taskId);
}

export function selectTaskOfPickup(state: RootState, pickupId: string): TaskDetail | undefined {
  return selectResponses(state, 'getTask').find(task => task.pickupId === pickupId);
}

/** Returns a new object for a vehicle's pickup, so the caller must compare results shallowly. */
export function selectListedPickup(state: RootState, pickupId: string): ListedPickup | undefined {
  return [
    ...selectPagedRows(state, 'listAssignedPickupPages'),
    ...selectResponses(state, 'getHome').flatMap(home => [...home.pickups, ...home.finishedPickups]),
    ...selectResponses(state, 'getPickupBoard').flatMap(board => board.agents.flatMap(({ stops }) => stops)),
    ...selectResponses(state, 'getVehicle').flatMap(({ id: vehicleId, subject, pickups }) =>
      pickups.map(pickup => ({ ...pickup, vehicleId, subject })),
    ),
  ].find(({ id }) => id === pickupId);
}
