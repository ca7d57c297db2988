import { combineSlices, createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import { draftsSlice } from './draftsSlice';
import { sendQueueSlice } from './sendQueueSlice';
import { signedIn, signedOut } from '../authSlice';

/** Not part of the root reducer: only `commitChanges` applies it, so memory is never ahead of storage. */
export const reduceUnsentWork = combineSlices(sendQueueSlice, draftsSlice);

export type UnsentWork = ReturnType<typeof reduceUnsentWork>;

export const NO_UNSENT_WORK: UnsentWork = {
  sendQueue: sendQueueSlice.getInitialState(),
  drafts: draftsSlice.getInitialState(),
};

interface UnsentWorkState {
  status: 'loading' | 'loaded' | 'failed';
  work: UnsentWork;
}

const initialState: UnsentWorkState = { status: 'loading', work: NO_UNSENT_WORK };

/** A copy of the signed-in user's stored queue and drafts. */
export const unsentWorkSlice = createSlice({
  name: 'unsentWork',
  initialState,
  reducers: {
    storedWorkChanged: (_state, { payload }: PayloadAction<UnsentWork>): UnsentWorkState => ({
      status: 'loaded',
      work: payload,
    }),
    loadingFailed: (state): UnsentWorkState => ({ ...state, status: 'failed' }),
  },
  extraReducers: builder => builder.addMatcher(isAnyOf(signedIn, signedOut), () => initialState),
  selectors: {
    selectUnsentWorkStatus: state => state.status,
    selectUnsentWork: state => state.work,
    selectQueueItems: state => state.work.sendQueue.items,
    selectUploadedAttachmentIds: state => state.work.sendQueue.uploadedAttachmentIds,
    selectDrafts: state => state.work.drafts,
  },
});

export const { storedWorkChanged, loadingFailed } = unsentWorkSlice.actions;
export const {
  selectUnsentWorkStatus,
  selectUnsentWork,
  selectQueueItems,
  selectUploadedAttachmentIds,
  selectDrafts,
} = unsentWorkSlice.selectors;
