import { attemptItem } from './attemptItem';
import { attemptFailed, attemptStarted, backoffEnded, selectAttempts } from './attemptsSlice';
import { isMediaStorageFailure, selectIsBlocked, selectPendingItems } from './selectors';
import type { ApiError } from '../../services/apiError';
import { selectIsUpdateRequired } from '../connectionSlice';
import { selectHasNetwork } from '../deviceListeners';
import type { RootState, StartListening } from '../rootReducer';
import { loadUnsentWork } from './commitChanges';
import type { QueueItem } from './types';
import { loadingFailed, selectQueueItems } from './unsentWorkSlice';
import { getAttachments } from './writeProperties';

const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 60_000;
// The server receives the whole file before it reports a storage failure, which costs mobile data.
const MAX_STORAGE_RETRY_DELAY_MS = 15 * 60_000;
const LOAD_RETRY_DELAY_MS = 10_000;
// Android allows five concurrent requests per host, and screens and forms need some of them.
const MAX_BACKGROUND_UPLOAD_COUNT = 2;

function getRetryDelayMs(failureCount: number, error: ApiError): number {
  const maxDelayMs = isMediaStorageFailure(error) ? MAX_STORAGE_RETRY_DELAY_MS : MAX_RETRY_DELAY_MS;
  const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), maxDelayMs);
  // Jitter spreads the retries of all phones after an outage.
  return delayMs * (1 - Math.random() / 4);
}

function hasAttachments(item: QueueItem): boolean {
  return getAttachments(item.write).length > 0;
}

function selectCanSend(state: RootState): boolean {
  return selectHasNetwork(state) && !selectIsUpdateRequired(state);
}

function findNextItem(state: RootState): QueueItem | undefined {
  const getStatus = (item: QueueItem) => selectAttempts(state)[item.id]?.status ?? 'due';
  const uploads = selectQueueItems(state).filter(
    item => hasAttachments(item) && getStatus(item) === 'sending',
  );
  const canUpload = uploads.length < MAX_BACKGROUND_UPLOAD_COUNT;
  return selectPendingItems(state).find(
    item =>
      getStatus(item) === 'due' && (canUpload || !hasAttachments(item)) && !selectIsBlocked(state, item),
  );
}

/** Returns whether nothing is being sent, and nothing can be before a retry delay ends or the user decides. */
export function selectIsQueueIdle(state: RootState): boolean {
  const isSending = Object.values(selectAttempts(state)).some(({ status }) => status === 'sending');
  return !isSending && !(selectCanSend(state) && findNextItem(state));
}

export function addSendQueueListeners(startListening: StartListening): void {
  // Starting an attempt changes `attempts`, which runs this listener again for the next item.
  startListening({
    predicate: (_action, state, previousState) =>
      selectCanSend(state) &&
      (!selectCanSend(previousState) ||
        state.unsentWork !== previousState.unsentWork ||
        state.attempts !== previousState.attempts),
    effect: (_action, { dispatch, getState }) => {
      const item = findNextItem(getState());
      if (item) {
        dispatch(attemptItem(item));
      }
    },
  });

  startListening({
    actionCreator: attemptFailed,
    effect: async ({ payload: { itemId, error } }, { condition, dispatch, getState }) => {
      const delayMs = getRetryDelayMs(selectAttempts(getState())[itemId]?.failureCount ?? 1, error);
      const wasRetriedEarlier = await condition(
        action => attemptStarted.match(action) && action.payload === itemId,
        delayMs,
      );
      if (!wasRetriedEarlier) {
        dispatch(backoffEnded(itemId));
      }
    },
  });

  startListening({
    actionCreator: loadingFailed,
    effect: async (_action, { cancelActiveListeners, delay, dispatch }) => {
      cancelActiveListeners();
      await delay(LOAD_RETRY_DELAY_MS);
      await dispatch(loadUnsentWork());
    },
  });
}
