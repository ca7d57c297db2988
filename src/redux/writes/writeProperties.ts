import type { QueueableWrite, SubmittedWrite } from './types';
import type { Stage } from '../../services/generated/api';
import type { Attachment } from '../../services/mediaUpload';
import { getNextStage } from '../../utils/stages';

/** The vehicle, lead or task that the write changes or creates. Writes with one target are sent in order. */
export function getTargetId({ id, write }: Pick<SubmittedWrite, 'id' | 'write'>): string {
  if ('vehicleId' in write) {
    return write.vehicleId;
  }
  if ('leadId' in write) {
    return write.leadId;
  }
  return 'taskId' in write ? write.taskId : id;
}

export function getAttachments(write: QueueableWrite): Attachment[] {
  return 'attachments' in write ? write.attachments : [];
}

const FREE_TEXT_FIELDS = ['phone', 'text', 'description', 'note', 'notes', 'reason', 'lostReason'];

/** The free text of the write, which the user may want to copy before discarding it. */
export function getFreeText(write: QueueableWrite): string {
  return Object.entries(write.body ?? {})
    .filter(([field, value]) => FREE_TEXT_FIELDS.includes(field) && value)
    .map(([, value]) => value)
    .join('\n');
}

export type StageWrite = Extract<QueueableWrite, { attachments: Attachment[] }>;

/** The stage whose evidence the write contains. */
export function getWriteStage({ body }: StageWrite): Stage {
  return 'stage' in body ? body.stage : (getNextStage(body.expectedStage) ?? body.expectedStage);
}

/** Keeps the attachments and the note of a refused move or correction. */
export function toEvidenceWrite(write: StageWrite): StageWrite {
  const { vehicleId, attachments, body } = write;
  const note = 'reason' in body ? body.reason : body.note;
  return { type: 'addEvidence', vehicleId, attachments, body: { stage: getWriteStage(write), note } };
}
