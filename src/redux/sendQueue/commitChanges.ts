import { readUnsentWork, writeUnsentWork } from './storage';
import { listAttachments, pruneUploadedIds, type UnsentWork } from './unsentWork';
import {
  loadingFailed,
  selectUnsentWork,
  selectUnsentWorkStatus,
  storedWorkChanged,
} from './unsentWorkSlice';
import type { FileStore } from '../../platform/storage';
import type { ApiError } from '../../services/apiError';
import { selectUserId } from '../authSlice';
import type { AppThunk } from '../rootReducer';

export const STORAGE_ERROR: ApiError = {
  code: 'storage_failed',
  message: 'the key-value storage failed',
  httpStatus: null,
};

/** Returns the prefix that separates the files of `userId` from other users' in the shared directory. */
export function getFileNamePrefix(userId: string): string {
  return `${userId}_`;
}

function listFileNames(work: UnsentWork): string[] {
  return listAttachments(work).map(attachment => attachment.fileName);
}

/** Deletes the files that `work` does not use. After a failure, the next `loadUnsentWork` tries again. */
export async function deleteUnusedFiles(
  fileStore: FileStore,
  fileNames: string[],
  work: UnsentWork,
): Promise<void> {
  const usedFileNames = new Set(listFileNames(work));
  await Promise.allSettled(
    fileNames.filter(name => !usedFileNames.has(name)).map(name => fileStore.deleteFile(name)),
  );
}

/** Loads the signed-in user's queue and drafts, unless they are loaded, and deletes their orphan files. */
export function loadUnsentWork(): AppThunk {
  return (dispatch, getState, { platform: { keyValueStorage, fileStore, crashReporter }, storageMutex }) =>
    storageMutex.runExclusively(async () => {
      const userId = selectUserId(getState());
      if (!userId || selectUnsentWorkStatus(getState()) === 'loaded') {
        return;
      }
      const work = await readUnsentWork(keyValueStorage, userId).catch((error: Error) => {
        crashReporter.recordError(error);
        return null;
      });
      if (work) {
        // A checklist opens only after loading, so no unreferenced file is about to be added to a draft.
        const fileNames = await fileStore.listFileNames().catch(() => []);
        await deleteUnusedFiles(
          fileStore,
          fileNames.filter(name => name.startsWith(getFileNamePrefix(userId))),
          work,
        );
      }
      if (selectUserId(getState()) === userId) {
        dispatch(work ? storedWorkChanged(work) : loadingFailed());
      }
    });
}

/**
 * Applies `changeWork` to the stored work of `userId` in one storage write, then deletes the
 * files that it no longer refers to. Resolves to false, with nothing changed, if the storage fails.
 */
export function commitChanges(
  userId: string,
  changeWork: (work: UnsentWork) => UnsentWork,
): AppThunk<Promise<boolean>> {
  return (dispatch, getState, { platform: { keyValueStorage, fileStore, crashReporter }, storageMutex }) => {
    // A request can finish after its user has signed out.
    const isSignedIn = () => selectUserId(getState()) === userId;

    return storageMutex
      .runExclusively(async () => {
        const isLoaded = isSignedIn() && selectUnsentWorkStatus(getState()) === 'loaded';
        const previousWork = isLoaded
          ? selectUnsentWork(getState())
          : await readUnsentWork(keyValueStorage, userId);
        const work = pruneUploadedIds(changeWork(previousWork));

        await writeUnsentWork(keyValueStorage, userId, work);
        if (isSignedIn()) {
          dispatch(storedWorkChanged(work));
        }
        await deleteUnusedFiles(fileStore, listFileNames(previousWork), work);
        return true;
      })
      .catch((error: Error) => {
        crashReporter.recordError(error);
        return false;
      });
  };
}
