import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import { erasuresReceived, roleChanged } from './offlineCacheSlice';
import { signedIn } from '../authSlice';
import { socketConnected } from '../connectionSlice';

interface StaleWorkState {
  /** True if an event may have been missed. */
  isAllStale: boolean;
  /** True if the inbox may have changed, or an item joined the work, since the last successful load started. */
  isListStale: boolean;
  /** The leads, tasks, pickups and vehicles that have changed since the last load started. */
  changedIds: string[];
}

const initialState: StaleWorkState = { isAllStale: true, isListStale: false, changedIds: [] };

/** What the next `loadOfflineWork` must refresh. */
export const staleWorkSlice = createSlice({
  name: 'staleWork',
  initialState,
  reducers: {
    itemsChanged: (state, { payload: itemIds }: PayloadAction<string[]>) => {
      state.changedIds = [...new Set([...state.changedIds, ...itemIds])];
    },
    allItemsChanged: state => {
      state.isAllStale = true;
    },
    workListChanged: state => {
      state.isListStale = true;
    },
    workLoadStarted: (): StaleWorkState => ({ isAllStale: false, isListStale: false, changedIds: [] }),
    workLoadFailed: (state, { payload: previousState }: PayloadAction<StaleWorkState>) => {
      state.isAllStale ||= previousState.isAllStale;
      state.isListStale = true;
      state.changedIds.push(...previousState.changedIds);
    },
  },
  extraReducers: builder =>
    builder.addMatcher(isAnyOf(signedIn, socketConnected, roleChanged, erasuresReceived), state => {
      state.isAllStale = true;
    }),
});

export const { itemsChanged, allItemsChanged, workListChanged, workLoadStarted, workLoadFailed } =
  staleWorkSlice.actions;
