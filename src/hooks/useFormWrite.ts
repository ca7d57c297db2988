import { useRef, useState } from 'react';

import { useSubmitWrite } from './useSubmitWrite';
import { useWriteAttempts } from './useWriteAttempts';
import type { StoredDraft } from '../redux/sendQueue/drafts';
import type { SubmitOptions } from '../redux/sendQueue/submitWrite';
import type { QueueableWrite } from '../redux/sendQueue/writeDefinitions';
import { isServerFailure } from '../services/apiError';

/** Runs the form's submit handler, and makes it queue the write without waiting for the server. */
export type SendLater = (submitForm: () => unknown) => Promise<void>;

/** Wraps `useSubmitWrite` for a form, which stays open after a server failure and offers `sendLater`. */
export function useFormWrite() {
  const submitWrite = useSubmitWrite();
  const { attemptWrite, ...attempts } = useWriteAttempts();
  const [hasServerFailed, setHasServerFailed] = useState(false);
  const mode = useRef<SubmitOptions['mode']>('form');

  async function submitFormWrite(write: QueueableWrite, successText: string, draft?: StoredDraft) {
    const result = await attemptWrite(id =>
      submitWrite(write, successText, { id, draft, mode: mode.current }),
    );
    setHasServerFailed(result.status === 'rejected' && isServerFailure(result.error));
    return result;
  }

  const sendLater: SendLater = async submitForm => {
    mode.current = 'deferred';
    try {
      await submitForm();
    } finally {
      mode.current = 'form';
    }
  };

  return { ...attempts, submitFormWrite, sendLater: hasServerFailed ? sendLater : undefined };
}
