import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import type { ApiError } from '../../services/apiError';
import { baseApi } from '../../services/baseApi';
import { signedIn } from '../authSlice';

export interface AttemptState {
  status: 'sending' | 'backingOff' | 'due';
  /** The uploaded fraction of the item's attachments, from 0 to 1. */
  progress: number;
  failureCount: number;
  lastError?: ApiError;
}

interface AttemptsState {
  byItemId: Record<string, AttemptState>;
  /** Items whose form is waiting for the result. Only that form sends and shows them. */
  awaitedItemIds: string[];
}

const initialState: AttemptsState = { byItemId: {}, awaitedItemIds: [] };
const { onOnline, onFocus } = baseApi.internalActions;

function endBackoff(attempt?: AttemptState): void {
  if (attempt?.status === 'backingOff') {
    attempt.status = 'due';
  }
}

/** The part of the send queue's state that is not stored. */
export const attemptsSlice = createSlice({
  name: 'attempts',
  initialState,
  reducers: {
    formWaitStarted: (state, { payload: itemId }: PayloadAction<string>) => {
      state.awaitedItemIds.push(itemId);
    },
    formWaitEnded: (state, { payload: itemId }: PayloadAction<string>) => {
      state.awaitedItemIds = state.awaitedItemIds.filter(id => id !== itemId);
    },
    attemptStarted: ({ byItemId }, { payload: itemId }: PayloadAction<string>) => {
      byItemId[itemId] = { failureCount: 0, ...byItemId[itemId], status: 'sending', progress: 0 };
    },
    uploadProgressed: ({ byItemId }, { payload }: PayloadAction<{ itemId: string; progress: number }>) => {
      const attempt = byItemId[payload.itemId];
      if (attempt) {
        attempt.progress = payload.progress;
      }
    },
    attemptFailed: ({ byItemId }, { payload }: PayloadAction<{ itemId: string; error: ApiError }>) => {
      const failureCount = (byItemId[payload.itemId]?.failureCount ?? 0) + 1;
      byItemId[payload.itemId] = {
        status: 'backingOff',
        progress: 0,
        failureCount,
        lastError: payload.error,
      };
    },
    attemptFinished: ({ byItemId }, { payload: itemId }: PayloadAction<string>) => {
      delete byItemId[itemId];
    },
    backoffEnded: ({ byItemId }, { payload: itemId }: PayloadAction<string>) => endBackoff(byItemId[itemId]),
  },
  extraReducers: builder =>
    builder.addMatcher(isAnyOf(onOnline, onFocus, signedIn), state =>
      Object.values(state.byItemId).forEach(endBackoff),
    ),
  selectors: {
    selectAttempts: state => state.byItemId,
    selectAwaitedItemIds: state => state.awaitedItemIds,
  },
});

export const {
  formWaitStarted,
  formWaitEnded,
  attemptStarted,
  uploadProgressed,
  attemptFailed,
  attemptFinished,
  backoffEnded,
} = attemptsSlice.actions;
export const { selectAttempts, selectAwaitedItemIds } = attemptsSlice.selectors;
