import { deleteUnusedFiles } from './commitChanges';
import { selectUnsentWork, selectUnsentWorkStatus } from './unsentWorkSlice';
import type { Attachment } from '../../services/mediaUpload';
import type { AppThunk } from '../rootReducer';

/** Deletes those `attachments` of a closed form that no queued item has taken over. */
export function deleteUnqueuedFiles(attachments: Attachment[]): AppThunk {
  return (_dispatch, getState, { platform: { fileStore }, storageMutex }) =>
    storageMutex.runExclusively(async () => {
      // After a sign-out the queue is not in the store. The next `loadUnsentWork` deletes the files.
      if (selectUnsentWorkStatus(getState()) === 'loaded') {
        await deleteUnusedFiles(
          fileStore,
          attachments.map(({ fileName }) => fileName),
          selectUnsentWork(getState()),
        );
      }
    });
}
