import { getDraftMedia } from './stageDraft';
import {
  getDraftAttachments,
  type StageDraft,
  type StoredDraft,
  toDraftFields,
} from '../../redux/sendQueue/drafts';
import type { QueueItem } from '../../redux/sendQueue/types';
import type { ChecklistAnswer } from '../../services/generated/api';
import type { Attachment } from '../../services/mediaUpload';
import { pickChanges } from '../../utils/pickChanges';

/** What the user did to a checklist, independently of the values that they started from. */
export interface DraftEdits {
  fields: StageDraft['fields'];
  /** null removes an answer. */
  checklistChanges: Record<string, ChecklistAnswer | null>;
  attachments: Attachment[];
  removedMediaIds: string[];
}

export function getDraftEdits(draft: StageDraft, initialDraft: StageDraft): DraftEdits {
  const typedFields = Object.fromEntries(
    (draft.typedFields ?? []).map(field => [field, draft.fields[field]]),
  );
  const changedItems = Object.keys({ ...initialDraft.checklist, ...draft.checklist }).filter(
    item => draft.checklist[item] !== initialDraft.checklist[item],
  );
  const mediaIds = getDraftMedia(draft).map(({ id }) => id);
  const initialMediaIds = getDraftMedia(initialDraft).map(({ id }) => id);
  return {
    fields: { ...pickChanges(draft.fields, initialDraft.fields), ...typedFields },
    checklistChanges: Object.fromEntries(
      [...changedItems, ...(draft.tappedItems ?? [])].map(item => [item, draft.checklist[item] ?? null]),
    ),
    attachments: getDraftAttachments(draft).filter(({ id }) => !initialMediaIds.includes(id)),
    removedMediaIds: initialMediaIds.filter(id => !mediaIds.includes(id)),
  };
}

export function getCorrectionEdits({ body, attachments }: QueueItem<'correctStage'>['write']): DraftEdits {
  return {
    fields: toDraftFields(body),
    checklistChanges: { ...body.checklist, ...body.checklistChanges },
    attachments,
    removedMediaIds: body.supersededMediaIds ?? [],
  };
}

export function applyDraftEdits(draft: StageDraft, edits: DraftEdits): StageDraft {
  const replacedIds = [...edits.removedMediaIds, ...edits.attachments.map(({ id }) => id)];
  const media = [...getDraftMedia(draft).filter(({ id }) => !replacedIds.includes(id)), ...edits.attachments];
  const answers = Object.entries({ ...draft.checklist, ...edits.checklistChanges });
  return {
    ...draft,
    media: Object.fromEntries(
      Object.keys(draft.media).map(category => [category, media.filter(item => item.category === category)]),
    ),
    fields: { ...draft.fields, ...edits.fields },
    checklist: Object.fromEntries(answers.flatMap(([item, answer]) => (answer ? [[item, answer]] : []))),
  };
}

/** Returns `currentValues` with the edits of `draft`, which may have started from older values. */
export function rebaseDraft(
  { values, initialValues, removedMediaIds = [], reusedMediaIds }: StoredDraft,
  currentValues: StageDraft,
): StageDraft {
  const edits = getDraftEdits(values, initialValues);
  const { note, typedFields, tappedItems } = values;
  const omittedMediaIds = getDraftMedia(currentValues)
    .map(({ id }) => id)
    .filter(id => reusedMediaIds && !reusedMediaIds.includes(id));
  return {
    ...applyDraftEdits(currentValues, {
      ...edits,
      removedMediaIds: [...edits.removedMediaIds, ...removedMediaIds, ...omittedMediaIds],
    }),
    handover: currentValues.handover && { ...currentValues.handover, ...values.handover },
    note,
    typedFields,
    tappedItems,
  };
}
