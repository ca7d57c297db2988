import { z } from 'zod';

import { countPhotos } from './stageDraft';
import { i18n } from '../../i18n';
import type { StageDraft } from '../../redux/sendQueue/drafts';
import type {
  ChecklistRequirement,
  FieldRequirement,
  MediaRequirement,
  StageDefinition,
} from '../../services/generated/api';
import { zStageCorrection, zStageMove, zStageValues } from '../../services/generated/zod.gen';
import type { StageFormMode } from '../../types/navigation';
import { parseWeight } from '../../utils/numbers';
import { hasLetterOrDigit, requireText, translateIssue } from '../../utils/validation';

type ErrorMessage = string | undefined;

const NOTE_SCHEMAS = {
  advance: zStageMove.shape.note,
  correction: requireText(zStageCorrection.shape.reason, 'common.reason.required'),
};

function validateValue(schema: z.ZodType, value: unknown): ErrorMessage {
  return schema.safeParse(value, { error: translateIssue }).error?.issues[0]?.message;
}

function validateMedia({ category, minPhotoCount }: MediaRequirement, draft: StageDraft): ErrorMessage {
  if (countPhotos(draft.media[category]) >= minPhotoCount) {
    return undefined;
  }
  return i18n.t(category === 'vehicle' ? 'media.vehiclePhotosNeeded' : 'media.photosNeeded', {
    count: minPhotoCount,
  });
}

function validateField({ field, required }: FieldRequirement, draft: StageDraft): ErrorMessage {
  const text = draft.fields[field]?.trim() ?? '';
  if (!hasLetterOrDigit(text)) {
    const label = i18n.t(field === 'weightKg' ? 'stages.weightLabel' : `stages.fields.${field}`);
    return required ? i18n.t('stages.fieldRequired', { field: label }) : undefined;
  }
  if (field !== 'weightKg') {
    return validateValue(zStageValues.shape[field], text);
  }
  const weightKg = parseWeight(text);
  const isValid = weightKg !== null && zStageValues.shape.weightKg.safeParse(weightKg).success;
  return isValid ? undefined : i18n.t('stages.weightInvalid');
}

function validateChecklist({ requiredItems }: ChecklistRequirement, draft: StageDraft): ErrorMessage {
  const unansweredItems = requiredItems.filter(item => !draft.checklist[item]);
  if (unansweredItems.length > 0) {
    const items = unansweredItems.map(item => i18n.t(`stages.checklist.items.${item}`)).join(', ');
    return i18n.t('stages.checklist.unanswered', { items });
  }
  return Object.keys(draft.checklist).length === 0 ? i18n.t('stages.checklist.nothingSelected') : undefined;
}

/** Reports every unmet requirement of the server's `definition` at once. */
export function buildStageDraftSchema(definition: StageDefinition, mode: StageFormMode) {
  return z.custom<StageDraft>().superRefine((draft, context) => {
    const results = [
      ...definition.media.map(requirement => ({
        path: ['media', requirement.category],
        message: validateMedia(requirement, draft),
      })),
      ...definition.fields.map(requirement => ({
        path: ['fields', requirement.field],
        message: validateField(requirement, draft),
      })),
      {
        path: ['checklist'],
        message: definition.checklist && validateChecklist(definition.checklist, draft),
      },
      { path: ['note'], message: validateValue(NOTE_SCHEMAS[mode], draft.note) },
    ];
    for (const { path, message } of results) {
      if (message) {
        context.addIssue({ code: 'custom', path, message });
      }
    }
  });
}
