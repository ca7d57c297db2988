import { useState } from 'react';
import { v4 as generateUuid } from 'uuid';

import type { ApiError } from '../services/apiError';

export type SubmitResult = { status: 'sent' | 'queued' } | { status: 'rejected'; error: ApiError };

/**
 * Gives every attempt of one form the same write id, so that a retry after a lost response applies nothing
 * twice. `savedId` is that id once the server reports that it was applied with other values.
 */
export function useWriteAttempts() {
  const [id, setId] = useState(() => generateUuid());
  const [savedId, setSavedId] = useState<string | null>(null);

  async function attemptWrite<Result extends SubmitResult>(
    send: (writeId: string) => Promise<Result>,
  ): Promise<Result> {
    const result = await send(id);
    const isConflict = result.status === 'rejected' && result.error.code === 'id_conflict';
    if (result.status !== 'rejected' || isConflict) {
      setSavedId(isConflict ? id : null);
      setId(generateUuid());
    }
    return result;
  }

  function startNewWrite(): void {
    setSavedId(null);
    setId(generateUuid());
  }

  return { id, savedId, attemptWrite, startNewWrite };
}
