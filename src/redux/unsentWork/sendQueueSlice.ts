import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { QueueItem } from '../writes/types';

export const sendQueueSlice = createSlice({
  name: 'sendQueue',
  initialState: { items: [] as QueueItem[], uploadedAttachmentIds: [] as string[] },
  reducers: {
    itemAdded: (state, { payload }: PayloadAction<QueueItem>) => {
      // A double tap submits one id twice.
      state.items = [...state.items.filter(item => item.id !== payload.id), payload];
    },
    /** The item keeps its index, and so its order among the items of its target. */
    itemUpdated: (state, { payload }: PayloadAction<{ id: string; changes: Partial<QueueItem> }>) => {
      state.items = state.items.map(item =>
        item.id === payload.id ? { ...item, ...payload.changes } : item,
      );
    },
    itemRemoved: (state, { payload: itemId }: PayloadAction<string>) => {
      state.items = state.items.filter(item => item.id !== itemId);
    },
    attachmentUploaded: (state, { payload: attachmentId }: PayloadAction<string>) => {
      state.uploadedAttachmentIds.push(attachmentId);
    },
    uploadsPruned: (state, { payload: keptIds }: PayloadAction<string[]>) => {
      state.uploadedAttachmentIds = state.uploadedAttachmentIds.filter(id => keptIds.includes(id));
    },
  },
});

export const { itemAdded, itemUpdated, itemRemoved, attachmentUploaded, uploadsPruned } =
  sendQueueSlice.actions;
