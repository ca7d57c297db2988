import { shallowEqual } from 'react-redux';

import { useDateFormatter } from './useDateFormatter';
import { useProfile } from './useProfile';
import { useLeadProjector } from './useUnsentDetails';
import { selectCanReachServer } from '../redux/deviceListeners';
import { useAppSelector } from '../redux/hooks';
import { toPages } from '../redux/offlineCache/cacheEntries';
import { filterLeads, filterTasks, filterVehicles, type SavedLead } from '../redux/offlineCache/listFilters';
import { selectWorkIds } from '../redux/offlineCache/offlineCacheSlice';
import {
  removeRepeatedRows,
  selectSavedLeads,
  selectSavedTasks,
  selectSavedVehicles,
} from '../redux/offlineCache/savedRows';
import type { RootState } from '../redux/rootReducer';
import { isConnectionFailure, toApiError } from '../services/apiError';
import type {
  DueFollowUp,
  LeadListItem,
  ListLeadsApiArg,
  ListTasksApiArg,
  ListVehiclesApiArg,
  TaskSummary,
  VehicleSummary,
} from '../services/generated/api';
import {
  useListDueFollowUpPagesInfiniteQuery,
  useListQueuedVehiclePagesInfiniteQuery,
} from '../services/homeApi';
import { useListLeadPagesInfiniteQuery } from '../services/leadsApi';
import { listLoadedItems, type PageFilters } from '../services/pagination';
import { useListTaskPagesInfiniteQuery } from '../services/tasksApi';
import { useListVehiclePagesInfiniteQuery } from '../services/vehiclesApi';

/** Returns whether the saved work must answer `query`, because the server cannot. */
export function useNeedsSavedData({ error, isFetching }: { error?: unknown; isFetching: boolean }): boolean {
  return useAppSelector(
    state =>
      selectWorkIds(state) !== null &&
      (error ? isConnectionFailure(toApiError(error)) : isFetching && !selectCanReachServer(state)),
  );
}

/** Returns the most current copy of each saved row and each of `listedRows`, or no rows unless `isNeeded`. */
export function useSavedRows<Row extends { id: string }>(
  selectRows: (state: RootState) => Row[],
  isNeeded: boolean,
  listedRows: Row[] = [],
): Row[] {
  const savedRows = useAppSelector(state => (isNeeded ? selectRows(state) : []), shallowEqual);
  return isNeeded ? removeRepeatedRows([...savedRows, ...listedRows]) : [];
}

/** Returns the saved leads with their queued changes. */
export function useSavedLeads(isNeeded: boolean, listedLeads?: SavedLead[]): SavedLead[] {
  const leads = useSavedRows<SavedLead>(selectSavedLeads, isNeeded, listedLeads);
  return leads.map(useLeadProjector(leads));
}

function replaceRows<Query, Row>(query: Query, rows: Row[]) {
  return {
    ...query,
    currentData: toPages({ items: rows, nextCursor: null }),
    hasNextPage: false,
    isSaved: true,
  };
}

/** Returns the list's query. Without a connection, it holds the saved rows that match `filters`. */
export function useLeadList(filters: PageFilters<ListLeadsApiArg>) {
  const query = useListLeadPagesInfiniteQuery(filters);
  const isSaved = useNeedsSavedData(query);
  const leads = useSavedLeads(isSaved, listLoadedItems(query.currentData));
  return isSaved ? replaceRows<typeof query, LeadListItem>(query, filterLeads(leads, filters)) : query;
}

export function useTaskList(filters: PageFilters<ListTasksApiArg>) {
  const user = useProfile();
  const query = useListTaskPagesInfiniteQuery(filters);
  const isSaved = useNeedsSavedData(query);
  const tasks = useSavedRows(selectSavedTasks, isSaved, listLoadedItems(query.currentData));
  return isSaved ? replaceRows<typeof query, TaskSummary>(query, filterTasks(tasks, filters, user)) : query;
}

export function useVehicleList(filters: PageFilters<ListVehiclesApiArg>) {
  const query = useListVehiclePagesInfiniteQuery(filters);
  const isSaved = useNeedsSavedData(query);
  const vehicles = useSavedRows(selectSavedVehicles, isSaved, listLoadedItems(query.currentData));
  return isSaved
    ? replaceRows<typeof query, VehicleSummary>(query, filterVehicles(vehicles, filters))
    : query;
}

export function useDueFollowUpList() {
  const dates = useDateFormatter();
  const { id: ownerId } = useProfile();
  const query = useListDueFollowUpPagesInfiniteQuery();
  const isSaved = useNeedsSavedData(query);
  const leads = filterLeads(useSavedLeads(isSaved), { ownerId, sort: 'next_follow_up' });
  const dueLeads = leads.filter(
    ({ nextFollowUpAt }) => nextFollowUpAt && dates.getDayOffset(nextFollowUpAt) <= 0,
  );
  return isSaved ? replaceRows<typeof query, DueFollowUp>(query, dueLeads) : query;
}

/** Returns the vehicles that wait for the user. The saved work has all of them, in the server's order. */
export function useQueuedVehicleList() {
  const query = useListQueuedVehiclePagesInfiniteQuery();
  const isSaved = useNeedsSavedData(query);
  const workIds = useAppSelector(selectWorkIds) ?? [];
  const vehiclesById = new Map(useSavedRows(selectSavedVehicles, isSaved).map(row => [row.id, row]));
  const vehicles = workIds.flatMap(id => vehiclesById.get(id) ?? []);
  return isSaved ? replaceRows<typeof query, VehicleSummary>(query, vehicles) : query;
}
