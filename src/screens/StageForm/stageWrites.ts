import { shallowEqual } from 'react-redux';

import { getDraftMedia } from './stageDraft';
import type { LocationFix } from '../../platform/location';
import { getDraftAttachments, type StageDraft } from '../../redux/unsentWork/draftsSlice';
import type { QueueableWrite } from '../../redux/writes/types';
import type { Stage, StageValues } from '../../services/generated/api';
import { zStageField } from '../../services/generated/zod.gen';
import { parseWeight } from '../../utils/numbers';
import { getPreviousStage } from '../../utils/stages';

interface StageSubmission {
  vehicleId: string;
  stage: Stage;
  draft: StageDraft;
}

function parseFields({ weightKg, ...textFields }: StageDraft['fields']): StageValues {
  return weightKg ? { ...textFields, weightKg: parseWeight(weightKg) } : textFields;
}

export function buildAdvanceWrite(
  { vehicleId, stage, draft }: StageSubmission,
  location: LocationFix | null,
): QueueableWrite {
  return {
    type: 'advanceStage',
    vehicleId,
    attachments: getDraftAttachments(draft),
    body: {
      ...parseFields(draft.fields),
      expectedStage: getPreviousStage(stage) ?? stage,
      checklist: draft.checklist,
      location,
      note: draft.note,
    },
  };
}

/** Includes only what differs from `initialDraft`, so that it cannot undo a colleague's correction. */
export function buildCorrectionWrite(
  { vehicleId, stage, draft }: StageSubmission,
  initialDraft: StageDraft,
): QueueableWrite {
  const changedFields = zStageField.options.filter(
    field => draft.fields[field] !== initialDraft.fields[field],
  );
  const keptMediaIds = getDraftMedia(draft).map(media => media.id);
  return {
    type: 'correctStage',
    vehicleId,
    attachments: getDraftAttachments(draft),
    body: {
      ...parseFields(Object.fromEntries(changedFields.map(field => [field, draft.fields[field]]))),
      stage,
      checklist: shallowEqual(draft.checklist, initialDraft.checklist) ? {} : draft.checklist,
      supersededMediaIds: getDraftMedia(initialDraft)
        .map(media => media.id)
        .filter(id => !keptMediaIds.includes(id)),
      reason: draft.note,
    },
  };
}
