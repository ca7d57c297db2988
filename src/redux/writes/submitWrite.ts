import { v4 as generateUuid } from 'uuid';

import { toApiError } from '../../services/apiError';
import type { AppThunk } from '../rootReducer';
import { deleteAttachments } from './deleteAttachments';
import { sendWrite } from './sendWrite';
import type { QueueableWrite, WriteResult } from './types';

/** The one entry point for queueable writes. It takes ownership of the attachments unless it rejects. */
export function submitWrite(write: QueueableWrite): AppThunk<Promise<WriteResult>> {
  return async dispatch => {
    const id = generateUuid();
    try {
      await dispatch(sendWrite({ id, submittedAtMs: Date.now(), write }));
    } catch (error) {
      return { status: 'rejected', error: toApiError(error) };
    }
    if ('attachments' in write) {
      await dispatch(deleteAttachments(write.attachments));
    }
    return { status: 'sent', id };
  };
}
