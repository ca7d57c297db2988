import { leadsApi } from '../../services/leadsApi';
import { uploadAttachment } from '../../services/mediaUpload';
import { pickupsApi } from '../../services/pickupsApi';
import { tasksApi } from '../../services/tasksApi';
import { vehiclesApi } from '../../services/vehiclesApi';
import type { AppDispatch, AppThunk } from '../rootReducer';
import type { QueueItem, SubmittedWrite, WriteError } from './types';
import type { StageWrite } from './writeProperties';
import { toApiError } from '../../services/apiError';
import { uploadProgressed } from '../sendQueue/attemptsSlice';
import { commitChanges } from '../unsentWork/commitChanges';
import { attachmentUploaded } from '../unsentWork/sendQueueSlice';
import { selectUploadedAttachmentIds } from '../unsentWork/unsentWorkSlice';

const { createLead, changeLeadStatus, logInteraction } = leadsApi.endpoints;
const { startPickup, failPickup } = pickupsApi.endpoints;
const { advanceStage, correctStage, addEvidence } = vehiclesApi.endpoints;
const { createTask, startTask, completeTask, addComment } = tasksApi.endpoints;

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

/** Counts whole seconds, so the time taken to store a write does not backdate it. */
function getAgeMs({ submittedAtMs }: SubmittedWrite): number {
  return Math.max(0, Math.floor((Date.now() - submittedAtMs) / 1000) * 1000);
}

function startMutation(dispatch: AppDispatch, submittedWrite: SubmittedWrite) {
  const { id, write } = submittedWrite;
  const metadata = {
    id,
    ageMs: getAgeMs(submittedWrite),
    ...('attachments' in write && { mediaIds: write.attachments.map(attachment => attachment.id) }),
  };
  switch (write.type) {
    case 'createLead':
      return dispatch(createLead.initiate({ leadCreate: { ...write.body, ...metadata } }));
    case 'changeLeadStatus':
      return dispatch(
        changeLeadStatus.initiate({ leadId: write.leadId, leadStatusUpdate: { ...write.body, ...metadata } }),
      );
    case 'logInteraction':
      return dispatch(
        logInteraction.initiate({ leadId: write.leadId, interactionCreate: { ...write.body, ...metadata } }),
      );
    case 'startPickup':
      return dispatch(
        startPickup.initiate({ pickupId: write.pickupId, pickupStart: { ...write.body, ...metadata } }),
      );
    case 'failPickup':
      return dispatch(
        failPickup.initiate({ pickupId: write.pickupId, pickupFailure: { ...write.body, ...metadata } }),
      );
    case 'advanceStage':
      return dispatch(
        advanceStage.initiate({ vehicleId: write.vehicleId, stageMove: { ...write.body, ...metadata } }),
      );
    case 'correctStage':
      return dispatch(
        correctStage.initiate({
          vehicleId: write.vehicleId,
          stageCorrection: { ...write.body, ...metadata },
        }),
      );
    case 'addEvidence':
      return dispatch(
        addEvidence.initiate({
          vehicleId: write.vehicleId,
          evidenceAdditionCreate: { mediaIds: [], ...write.body, ...metadata },
        }),
      );
    case 'createTask':
      return dispatch(createTask.initiate({ taskCreate: { ...write.body, ...metadata } }));
    case 'startTask':
      return dispatch(
        startTask.initiate({ taskId: write.taskId, taskTransition: { ...write.body, ...metadata } }),
      );
    case 'completeTask':
      return dispatch(
        completeTask.initiate({ taskId: write.taskId, taskTransition: { ...write.body, ...metadata } }),
      );
    case 'addComment':
      return dispatch(
        addComment.initiate({ taskId: write.taskId, commentCreate: { ...write.body, ...metadata } }),
      );
  }
}

function uploadAttachments(item: QueueItem, { vehicleId, attachments }: StageWrite): AppThunk {
  return async (dispatch, getState, services) => {
    for (const [index, attachment] of attachments.entries()) {
      const onProgress = (fraction: number) =>
        dispatch(uploadProgressed({ itemId: item.id, progress: (index + fraction) / attachments.length }));
      if (!selectUploadedAttachmentIds(getState()).includes(attachment.id)) {
        const upload = { attachment, vehicleId, userId: item.userId, ageMs: getAgeMs(item), onProgress };
        await uploadAttachment(services, upload).catch(error => {
          throw toUploadError(error, attachment.id);
        });
        await dispatch(commitChanges(item.userId, [attachmentUploaded(attachment.id)]));
      }
      onProgress(1);
    }
  };
}

/** Makes one attempt to send a write and its attachments. Rejects if any request fails. */
export function sendWrite(item: QueueItem): AppThunk {
  return async (dispatch, _getState, { apiClient }) => {
    if ('attachments' in item.write) {
      await dispatch(uploadAttachments(item, item.write));
    }
    apiClient.requireUser(item.userId);
    const mutation = startMutation(dispatch, item);
    try {
      await mutation.unwrap();
    } finally {
      mutation.reset();
    }
  };
}
