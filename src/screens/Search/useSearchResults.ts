import { useNeedsSavedData, useSavedLeads, useSavedRows } from '../../hooks/useSavedLists';
import { filterLeads, filterVehicles, type SavedVehicle } from '../../redux/offlineCache/listFilters';
import { selectSavedTasks, selectSavedVehicles } from '../../redux/offlineCache/savedRows';
import type { LeadListItem, MatchedNumber, SearchResults } from '../../services/generated/api';
import { useSearchRecordsQuery } from '../../services/searchApi';
import { foldText, matchesAllWords } from '../../utils/searchMatching';

const MAX_RESULTS_PER_KIND = 10;

type MaybeMatched<Item> = Item & { matchedNumber?: MatchedNumber | null };

/** A saved row has no matched number, and a vehicle from a list has no certificate number. */
export interface DisplayedResults extends Pick<SearchResults, 'tasks' | 'isTruncated'> {
  vehicles: MaybeMatched<SavedVehicle>[];
  leads: MaybeMatched<LeadListItem>[];
}

/** Returns the server's results, or without a connection the saved rows that match `search`. */
export function useSearchResults(search: string, isEnabled: boolean) {
  const query = useSearchRecordsQuery({ search }, { skip: !isEnabled });
  const isSaved = useNeedsSavedData(query) && isEnabled;
  const vehicles = filterVehicles(useSavedRows(selectSavedVehicles, isSaved), { search });
  const leads = filterLeads(useSavedLeads(isSaved), { search });
  const tasks = useSavedRows(selectSavedTasks, isSaved).filter(({ title }) =>
    matchesAllWords(search, word => foldText(title).includes(word)),
  );
  const savedResults: DisplayedResults = {
    vehicles: vehicles.slice(0, MAX_RESULTS_PER_KIND),
    leads: leads.slice(0, MAX_RESULTS_PER_KIND),
    tasks: tasks.slice(0, MAX_RESULTS_PER_KIND),
    isTruncated: [vehicles, leads, tasks].some(rows => rows.length > MAX_RESULTS_PER_KIND),
  };
  return { query: { ...query, isSaved }, results: isSaved ? savedResults : query.currentData };
}
