import { leadsApi } from '../../services/leadsApi';
import { uploadAttachment } from '../../services/mediaUpload';
import { pickupsApi } from '../../services/pickupsApi';
import { tasksApi } from '../../services/tasksApi';
import { vehiclesApi } from '../../services/vehiclesApi';
import type { AppDispatch, AppThunk } from '../rootReducer';
import type { SubmittedWrite } from './types';

const { createLead, changeLeadStatus, logInteraction } = leadsApi.endpoints;
const { startPickup, failPickup } = pickupsApi.endpoints;
const { advanceStage, correctStage } = vehiclesApi.endpoints;
const { createTask, startTask, completeTask, addComment } = tasksApi.endpoints;

function getAgeMs({ submittedAtMs }: SubmittedWrite): number {
  return Math.max(0, Date.now() - submittedAtMs);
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
    case 'createTask':
      return dispatch(createTask.initiate({ taskCreate: { ...write.body, ...metadata } }));
    case 'startTask':
      return dispatch(startTask.initiate({ taskId: write.taskId, taskTransition: metadata }));
    case 'completeTask':
      return dispatch(completeTask.initiate({ taskId: write.taskId, taskTransition: metadata }));
    case 'addComment':
      return dispatch(
        addComment.initiate({ taskId: write.taskId, commentCreate: { ...write.body, ...metadata } }),
      );
  }
}

/** Makes one attempt to send a write and its attachments. Rejects if any request fails. */
export function sendWrite(submittedWrite: SubmittedWrite): AppThunk {
  return async (dispatch, _getState, services) => {
    const { write } = submittedWrite;
    if ('attachments' in write) {
      for (const attachment of write.attachments) {
        await uploadAttachment(services, {
          attachment,
          vehicleId: write.vehicleId,
          ageMs: getAgeMs(submittedWrite),
        });
      }
    }
    const mutation = startMutation(dispatch, submittedWrite);
    try {
      await mutation.unwrap();
    } finally {
      mutation.reset();
    }
  };
}
