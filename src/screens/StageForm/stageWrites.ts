import { getDraftEdits } from './draftEdits';
import { getDraftMedia } from './stageDraft';
import type { LocationFix } from '../../platform/location';
import { getDraftAttachments, isAttachment, type StageDraft } from '../../redux/sendQueue/drafts';
import type { QueueableWrite } from '../../redux/sendQueue/writeDefinitions';
import type { Stage, StageValues, VehicleDetail } from '../../services/generated/api';
import { parseWeight } from '../../utils/numbers';
import { getPreviousStage } from '../../utils/stages';

interface StageSubmission {
  vehicle: VehicleDetail;
  stage: Stage;
  draft: StageDraft;
}

function parseFields({ weightKg, ...textFields }: StageDraft['fields']): StageValues {
  return weightKg ? { ...textFields, weightKg: parseWeight(weightKg) } : textFields;
}

export function buildAdvanceWrite(
  { vehicle, stage, draft }: StageSubmission,
  location: LocationFix | null,
): QueueableWrite {
  return {
    type: 'advanceStage',
    vehicleId: vehicle.id,
    attachments: getDraftAttachments(draft),
    reusedMediaIds: getDraftMedia(draft).flatMap(media => (isAttachment(media) ? [] : [media.id])),
    body: {
      ...parseFields(draft.fields),
      expectedStage: getPreviousStage(stage) ?? stage,
      expectedRevision: vehicle.revision,
      expectedRegistration: vehicle.subject.registrationNumber ?? undefined,
      checklist: draft.checklist,
      handover: draft.handover,
      location,
      note: draft.note,
    },
  };
}

/** Returns a write of only the user's edits, so that it cannot undo a colleague's correction. */
export function buildCorrectionWrite(
  { vehicle, stage, draft }: StageSubmission,
  initialDraft: StageDraft,
): QueueableWrite {
  const { fields, checklistChanges, attachments, removedMediaIds } = getDraftEdits(draft, initialDraft);
  return {
    type: 'correctStage',
    vehicleId: vehicle.id,
    attachments,
    body: {
      ...parseFields(fields),
      stage,
      expectedRevision: vehicle.revision,
      checklistChanges,
      supersededMediaIds: removedMediaIds,
      reason: draft.note,
    },
  };
}
