import { CommonActions } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useProfile } from './useProfile';
import { useStackNavigation } from './useStackNavigation';
import { usePlatform } from '../platform/PlatformContext';
import { useAppDispatch, useAppSelector } from '../redux/hooks';
import { recoverInterruptedPick } from '../redux/sendQueue/pickAttachments';
import { selectUnsentWorkStatus } from '../redux/sendQueue/unsentWorkSlice';

/** Reopens the form whose camera or gallery was open when Android destroyed the app. */
export function useInterruptedPick(): void {
  const dispatch = useAppDispatch();
  const navigation = useStackNavigation();
  const { crashReporter } = usePlatform();
  const { id: userId } = useProfile();
  const isLoaded = useAppSelector(state => selectUnsentWorkStatus(state) === 'loaded');

  const recoverPick = useEffectEvent(() =>
    dispatch(recoverInterruptedPick(userId)).then(
      route => route && navigation.dispatch(CommonActions.navigate(route.name, route.params)),
      (error: Error) => crashReporter.recordError(error),
    ),
  );
  useEffect(() => {
    if (isLoaded) {
      recoverPick();
    }
  }, [isLoaded]);
}
