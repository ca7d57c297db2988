import { getDraftEdits } from './draftEdits';
import type { LocationFix } from '../../platform/location';
import { getDraftAttachments, type StageDraft } from '../../redux/sendQueue/drafts';
import type { QueueableWrite } from '../../redux/sendQueue/writeDefinitions';
import type { Stage, StageValues } from '../../services/generated/api';
import { parseWeight } from '../../utils/numbers';
import { getPreviousStage } from '../../utils/stages';

interface StageSubmission {
  vehicleId: string;
  stage: Stage;
  expectedRevision: number;
  draft: StageDraft;
}

function parseFields({ weightKg, ...textFields }: StageDraft['fields']): StageValues {
  return weightKg ? { ...textFields, weightKg: parseWeight(weightKg) } : textFields;
}

export function buildAdvanceWrite(
  { vehicleId, stage, expectedRevision, draft }: StageSubmission,
  location: LocationFix | null,
): QueueableWrite {
  return {
    type: 'advanceStage',
    vehicleId,
    attachments: getDraftAttachments(draft),
    body: {
      ...parseFields(draft.fields),
      expectedStage: getPreviousStage(stage) ?? stage,
      expectedRevision,
      checklist: draft.checklist,
      location,
      note: draft.note,
    },
  };
}

/** Includes only the user's edits of `initialDraft`, so that it cannot undo a colleague's correction. */
export function buildCorrectionWrite(
  { vehicleId, stage, expectedRevision, draft }: StageSubmission,
  initialDraft: StageDraft,
): QueueableWrite {
  const { fields, checklistChanges, attachments, removedMediaIds } = getDraftEdits(draft, initialDraft);
  return {
    type: 'correctStage',
    vehicleId,
    attachments,
    body: {
      ...parseFields(fields),
      stage,
      expectedRevision,
      checklistChanges,
      supersededMediaIds: removedMediaIds,
      reason: draft.note,
    },
  };
}
