import type { AppDispatch, RootState } from './rootReducer';
import { usersApi } from '../services/usersApi';

const { getProfile } = usersApi.endpoints;
const selectProfileQuery = getProfile.select();

/** Applies a role change to the tabs when no socket reports it. */
export function refreshStaleProfile(currentRole: string) {
  return (dispatch: AppDispatch, getState: () => RootState): void => {
    const { data: profile, isLoading } = selectProfileQuery(getState());
    if (profile && profile.role !== currentRole && !isLoading) {
      dispatch(getProfile.initiate(undefined, { forceRefetch: true, subscribe: false }));
    }
  };
}
