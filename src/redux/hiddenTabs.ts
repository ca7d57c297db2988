/** A tab stays mounted while it is hidden. The changes that only hidden tabs display wait until one is opened. */

import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { signedOut } from './authSlice';
import type { AppThunk, RootState } from './rootReducer';
import { baseApi, type CacheTag } from '../services/baseApi';
import type { TabParamList } from '../types/navigation';

type TabName = keyof TabParamList;

/** The queries that only one tab displays. Home is absent, because the saved work follows its responses. */
const TABS_BY_ENDPOINT: Partial<Record<string, TabName>> = {
  listLeadPages: 'Leads',
  listVehiclePages: 'Vehicles',
  countVehicles: 'Vehicles',
  listTaskPages: 'Tasks',
  getDashboard: 'Dashboard',
};

interface HiddenTabsState {
  /** null while another screen covers the tabs. That screen may use any query, so nothing is deferred. */
  focusedTab: TabName | null;
  deferredTags: CacheTag[];
}

const initialState: HiddenTabsState = { focusedTab: null, deferredTags: [] };

export const hiddenTabsSlice = createSlice({
  name: 'hiddenTabs',
  initialState,
  reducers: {
    tabFocused: (_state, { payload }: PayloadAction<TabName>) => ({ focusedTab: payload, deferredTags: [] }),
    tabBlurred: (state, { payload: tabName }: PayloadAction<TabName>) => {
      if (state.focusedTab === tabName) {
        state.focusedTab = null;
      }
    },
    tagsDeferred: (state, { payload: tags }: PayloadAction<CacheTag[]>) => {
      const tagsByKey = new Map([...state.deferredTags, ...tags].map(tag => [JSON.stringify(tag), tag]));
      state.deferredTags = [...tagsByKey.values()];
    },
  },
  extraReducers: builder => builder.addCase(signedOut, () => initialState),
});

const { tabFocused, tagsDeferred } = hiddenTabsSlice.actions;
export const { tabBlurred } = hiddenTabsSlice.actions;

function selectIsTagHidden(state: RootState, tag: CacheTag): boolean {
  const { focusedTab } = state.hiddenTabs;
  const tabNames = baseApi.util
    .selectInvalidatedBy(state, [tag])
    .map(({ endpointName }) => TABS_BY_ENDPOINT[endpointName]);
  return focusedTab !== null && tabNames.length > 0 && tabNames.every(name => name && name !== focusedTab);
}

/** Invalidates the tags of a change on the server, except those that only hidden tabs provide. */
export function invalidateVisibleTags(tags: CacheTag[]): AppThunk<void> {
  return (dispatch, getState) => {
    const hiddenTags = tags.filter(tag => selectIsTagHidden(getState(), tag));
    dispatch(tagsDeferred(hiddenTags));
    dispatch(baseApi.util.invalidateTags(tags.filter(tag => !hiddenTags.includes(tag))));
  };
}

/** Refetches the queries of `tabName` that changed while it was hidden. */
export function focusTab(tabName: TabName): AppThunk<void> {
  return (dispatch, getState) => {
    const { deferredTags } = getState().hiddenTabs;
    dispatch(tabFocused(tabName));
    dispatch(invalidateVisibleTags(deferredTags));
  };
}
