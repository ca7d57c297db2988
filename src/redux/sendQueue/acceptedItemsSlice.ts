import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { QueueItem } from './types';

export const itemAccepted = createAction<QueueItem>('acceptedItems/itemAccepted');

/**
 * Items that the server has accepted, while the refetch that would display them is slow or has failed. Screens
 * keep showing them as pending, so that the user does not enter them again.
 */
export const acceptedItemsSlice = createSlice({
  name: 'acceptedItems',
  initialState: [] as QueueItem[],
  reducers: {
    refetchDelayed: (items, { payload: item }: PayloadAction<QueueItem>) => [...items, item],
    refetchFinished: (items, { payload: itemIds }: PayloadAction<string[]>) =>
      items.filter(item => !itemIds.includes(item.id)),
  },
  selectors: { selectAcceptedItems: items => items },
});

export const { refetchDelayed, refetchFinished } = acceptedItemsSlice.actions;
export const { selectAcceptedItems } = acceptedItemsSlice.selectors;
