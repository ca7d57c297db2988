import { uploadProgressed } from './attemptsSlice';
import { commitChanges } from './commitChanges';
import type { QueueItem, WriteError } from './types';
import { markUploaded } from './unsentWork';
import { selectUploadedAttachmentIds } from './unsentWorkSlice';
import { getWriteDefinition } from './writeDefinitions';
import { getAttachments } from './writeProperties';
import { toApiError } from '../../services/apiError';
import { uploadAttachment } from '../../services/mediaUpload';
import { reportError } from '../../services/reportError';
import type { AppThunk } from '../rootReducer';

const FILE_ERROR_CODES: WriteError['code'][] = [
  'file_missing',
  'media_too_large',
  'request_too_large',
  'unsupported_media',
  'video_too_long',
];

function toUploadError(error: unknown, attachmentId: string): WriteError {
  const apiError = toApiError(error);
  return FILE_ERROR_CODES.includes(apiError.code) ? { ...apiError, attachmentId } : apiError;
}

/** Returns the item's age in whole seconds, so that the time taken to store it does not backdate it. */
function getAgeMs({ submittedAtMs }: QueueItem): number {
  return Math.max(0, Math.floor((Date.now() - submittedAtMs) / 1000) * 1000);
}

function uploadAttachments(item: QueueItem): AppThunk {
  const attachments = getAttachments(item.write);
  const vehicleId = 'vehicleId' in item.write ? item.write.vehicleId : undefined;
  return async (dispatch, getState, services) => {
    for (const [index, attachment] of attachments.entries()) {
      const onProgress = (fraction: number) =>
        dispatch(uploadProgressed({ itemId: item.id, progress: (index + fraction) / attachments.length }));
      if (!selectUploadedAttachmentIds(getState()).includes(attachment.id)) {
        const upload = { attachment, vehicleId, userId: item.userId, ageMs: getAgeMs(item), onProgress };
        await uploadAttachment(services, upload).catch(error => {
          reportError(services.platform.crashReporter, 'uploadMedia', error);
          throw toUploadError(error, attachment.id);
        });
        await dispatch(commitChanges(item.userId, work => markUploaded(work, attachment.id)));
      }
      onProgress(1);
    }
  };
}

/** Makes one attempt to send a write and its attachments. Rejects if any request fails. */
export function sendWrite(item: QueueItem): AppThunk {
  return async (dispatch, _getState, { apiClient }) => {
    await dispatch(uploadAttachments(item));
    apiClient.requireUser(item.userId);
    const mutation = dispatch(
      getWriteDefinition(item.write).createMutation({ id: item.id, ageMs: getAgeMs(item) }),
    );
    try {
      await mutation.unwrap();
    } finally {
      mutation.reset();
    }
  };
}
