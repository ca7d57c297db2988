import type { QueueItem } from './types';
import { getWriteDefinition, type QueueableWrite } from './writeDefinitions';
import type { Stage } from '../../services/generated/api';
import type { Attachment } from '../../services/mediaUpload';
import { getNextStage } from '../../utils/stages';

/** Returns the id of the vehicle, lead or task of the write. Writes with one target are sent in order. */
export function getTargetId({ id, write }: QueueItem): string {
  const { target } = getWriteDefinition(write);
  return 'id' in target ? target.id : id;
}

export function getAttachments(write: QueueableWrite): Attachment[] {
  if ('slip' in write && write.slip) {
    return [write.slip];
  }
  return 'attachments' in write ? write.attachments : [];
}

export function getFreeText(write: QueueableWrite): string {
  return getWriteDefinition(write).freeText.filter(Boolean).join('\n');
}

export type StageWrite = Extract<QueueableWrite, { attachments: Attachment[] }>;

/** Returns the stage whose evidence the write contains. */
export function getWriteStage({ body }: StageWrite): Stage {
  return 'stage' in body ? body.stage : (getNextStage(body.expectedStage) ?? body.expectedStage);
}

/** Keeps the attachments, the note and the handover of a rejected move or correction. */
export function toEvidenceWrite(write: StageWrite): StageWrite {
  const { vehicleId, attachments, body } = write;
  const note = 'reason' in body ? body.reason : body.note;
  const handover = 'handover' in body ? body.handover : undefined;
  return {
    type: 'addEvidence',
    vehicleId,
    attachments,
    body: { stage: getWriteStage(write), note, handover },
  };
}
