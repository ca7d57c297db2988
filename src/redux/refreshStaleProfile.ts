import type { AppDispatch, RootState } from './rootReducer';
import { FORCE_FETCH_OPTIONS } from '../services/baseApi';
import { usersApi } from '../services/usersApi';

const { getProfile } = usersApi.endpoints;
const selectProfileQuery = getProfile.select();

/** Refetches the profile if its role differs from `currentRole`, as after a missed `user.changed` event. */
export function refreshStaleProfile(currentRole: string) {
  return (dispatch: AppDispatch, getState: () => RootState): void => {
    const { data: profile, isLoading } = selectProfileQuery(getState());
    if (profile && profile.role !== currentRole && !isLoading) {
      dispatch(getProfile.initiate(undefined, FORCE_FETCH_OPTIONS));
    }
  };
}
