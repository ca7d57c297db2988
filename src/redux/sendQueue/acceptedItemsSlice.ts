import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { QueueItem } from './types';
import { getTargetId } from './writeProperties';

export const itemAccepted = createAction<QueueItem>('acceptedItems/itemAccepted');

interface AcceptedItemsState {
  /** The items whose refetch has not finished. */
  items: QueueItem[];
  /** Those whose refetch is slow or has failed. Screens show them as pending, so that nobody repeats them. */
  delayedItems: QueueItem[];
}

const initialState: AcceptedItemsState = { items: [], delayedItems: [] };

/** Items that the server has accepted, until a refetch displays them. */
export const acceptedItemsSlice = createSlice({
  name: 'acceptedItems',
  initialState,
  reducers: {
    refetchStarted: (state, { payload: item }: PayloadAction<QueueItem>) => {
      state.items.push(item);
    },
    refetchDelayed: (state, { payload: item }: PayloadAction<QueueItem>) => {
      state.delayedItems.push(item);
    },
    refetchFinished: (state, { payload: item }: PayloadAction<QueueItem>) => {
      state.items = state.items.filter(({ id }) => id !== item.id);
      state.delayedItems = state.delayedItems.filter(other => getTargetId(other) !== getTargetId(item));
    },
  },
  selectors: { selectAcceptedItems: state => state.items, selectDelayedItems: state => state.delayedItems },
});

export const { refetchStarted, refetchDelayed, refetchFinished } = acceptedItemsSlice.actions;
export const { selectAcceptedItems, selectDelayedItems } = acceptedItemsSlice.selectors;
