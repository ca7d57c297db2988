import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import { NO_UNSENT_WORK, type UnsentWork } from './unsentWork';
import { signedIn, signedOut } from '../authSlice';

interface UnsentWorkState {
  status: 'loading' | 'loaded' | 'failed';
  work: UnsentWork;
}

const initialState: UnsentWorkState = { status: 'loading', work: NO_UNSENT_WORK };

/** A copy of the signed-in user's stored queue and drafts. Only `commitChanges.ts` updates it. */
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
    selectQueueItems: state => state.work.items,
    selectUploadedAttachmentIds: state => state.work.uploadedAttachmentIds,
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
