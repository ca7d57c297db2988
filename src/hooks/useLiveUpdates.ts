import { useEffect } from 'react';

import { useProfile } from './useProfile';
import { useAppDispatch } from '../redux/hooks';
import { subscribeToLiveUpdates } from '../redux/liveUpdates';

export function useLiveUpdates(): void {
  const dispatch = useAppDispatch();
  const { id, businessTimezone } = useProfile();
  useEffect(() => dispatch(subscribeToLiveUpdates(id, businessTimezone)), [dispatch, id, businessTimezone]);
}
