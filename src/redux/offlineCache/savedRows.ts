import { selectCachedResponses } from './cachedResponses';
import type {
  LeadDetail,
  LeadListItem,
  TaskDetail,
  TaskSummary,
  VehicleSummary,
} from '../../services/generated/api';
import type { Page } from '../../services/pagination';
import type { RootState } from '../rootReducer';

function listRows<Row extends object>(responses: (Row | { pages: Page<Row>[] })[]): Row[] {
  return responses.flatMap(response =>
    'pages' in response ? response.pages.flatMap(page => page.items) : [response],
  );
}

/** Returns the first row with each id. */
export function removeRepeatedRows<Row extends { id: string }>(rows: Row[]): Row[] {
  const seenIds = new Set<string>();
  return rows.filter(({ id }) => !seenIds.has(id) && seenIds.add(id));
}

/** Returns every saved copy of every lead, the most current first, as do the two selectors below. */
export function selectSavedLeads(state: RootState): (LeadListItem | LeadDetail)[] {
  return listRows<LeadListItem>(selectCachedResponses(state, 'getLead', 'listLeadPages'));
}

export function selectSavedTasks(state: RootState): (TaskSummary | TaskDetail)[] {
  return listRows<TaskSummary>(selectCachedResponses(state, 'getTask', 'listTaskPages'));
}

export function selectSavedVehicles(state: RootState): VehicleSummary[] {
  return listRows<VehicleSummary>(selectCachedResponses(state, 'getVehicle', 'listVehiclePages'));
}
