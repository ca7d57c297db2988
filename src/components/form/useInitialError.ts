import { useEffect, useEffectEvent } from 'react';

import type { ApiError } from '../../services/apiError';

/** Calls `showError` when a form opens on a queued write that the server has rejected. */
export function useInitialError(
  error: ApiError | null | undefined,
  showError: (error: ApiError) => void,
): void {
  const showInitialError = useEffectEvent(() => error && showError(error));
  useEffect(() => {
    showInitialError();
  }, []);
}
