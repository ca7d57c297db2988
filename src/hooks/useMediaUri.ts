import { useState } from 'react';

import { usePlatform } from '../platform/PlatformContext';
import type { MediaUri } from '../platform/views';
import { useAppDispatch } from '../redux/hooks';
import { getAuthorizedUri, refreshAccessToken } from '../redux/mediaThunks';

/** Media with a `fileName` is on this phone; any other is on the server. */
export interface MediaReference {
  id: string;
  fileName?: string;
}

/** A cover is a square for a list row, and a fifth of a thumbnail's bytes. */
export type MediaSize = 'cover' | 'thumbnail' | 'full';

interface MediaLoader {
  /** null after loading has failed. */
  source: MediaUri | null;
  handleError(): void;
  retryLoading(): void;
}

/**
 * Returns the URI and the loading state of a media item. The state belongs to one media id, so a component
 * that is recycled must be keyed by it.
 */
export function useMediaUri({ id, fileName }: MediaReference, size: MediaSize): MediaLoader {
  const { fileStore } = usePlatform();
  const dispatch = useAppDispatch();
  const [state, setState] = useState<'firstAttempt' | 'secondAttempt' | 'failed'>('firstAttempt');

  function getSource(): MediaUri {
    const path = size === 'full' ? `/media/${id}` : `/media/${id}/${size}`;
    return fileName ? { uri: fileStore.getFileUri(fileName) } : dispatch(getAuthorizedUri(path));
  }

  // Native views do not report the HTTP status, so a first failure is treated as an expired access token.
  function handleError(): void {
    if (fileName || state !== 'firstAttempt') {
      setState('failed');
      return;
    }
    dispatch(refreshAccessToken()).then(
      () => setState('secondAttempt'),
      () => setState('failed'),
    );
  }

  return {
    source: state === 'failed' ? null : getSource(),
    handleError,
    retryLoading: () => setState('firstAttempt'),
  };
}
