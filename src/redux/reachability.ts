import { selectCanReachServer } from './deviceListeners';
import type { StartListening } from './rootReducer';
import { FORCE_FETCH_OPTIONS } from '../services/baseApi';
import { generatedApi } from '../services/generated/api';

const HEALTH_CHECK_INTERVAL_MS = 10_000;

/**
 * Polls the server while there is no connection, and treats a response as a reconnect. It also polls while
 * the phone reports no network, because NetInfo can miss a change that happens in the background.
 */
export function addReachabilityListener(startListening: StartListening): void {
  startListening({
    predicate: (_action, state, previousState) =>
      selectCanReachServer(previousState) && !selectCanReachServer(state),
    effect: async (_action, { cancelActiveListeners, delay, dispatch, getState }) => {
      cancelActiveListeners();
      const checkHealth = generatedApi.endpoints.checkHealth.initiate(undefined, FORCE_FETCH_OPTIONS);
      while (!selectCanReachServer(getState())) {
        await delay(HEALTH_CHECK_INTERVAL_MS);
        if (selectCanReachServer(getState())) {
          return;
        }
        const { error } = await dispatch(checkHealth);
        if (!error) {
          dispatch(generatedApi.internalActions.onOnline());
        } else if (error.code === 'timeout') {
          // A network that drops every packet counts as none, so that forms queue without waiting.
          dispatch(generatedApi.internalActions.onOffline());
        }
      }
    },
  });
}
