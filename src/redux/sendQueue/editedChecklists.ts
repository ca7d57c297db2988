import { isMove } from './dependencies';
import {
  addDraftAttachments,
  type DraftKey,
  EMPTY_STAGE_DRAFT,
  hasDraftKey,
  type StoredDraft,
  toDraftFields,
  toMoveDraft,
} from './drafts';
import type { QueueItem } from './types';
import type { UnsentWork } from './unsentWork';
import { getWriteStage } from './writeProperties';
import { isFinalRejection } from '../../services/apiError';
import { zStageField } from '../../services/generated/zod.gen';

export type ChecklistQueueItem = QueueItem<'advanceStage'> | QueueItem<'correctStage'>;

export function isChecklistItem(item: QueueItem): item is ChecklistQueueItem {
  return item.write.type === 'advanceStage' || item.write.type === 'correctStage';
}

export function getDraftKey({ write }: ChecklistQueueItem): DraftKey {
  const mode = write.type === 'advanceStage' ? 'advance' : 'correction';
  return { vehicleId: write.vehicleId, stage: getWriteStage(write), mode };
}

/** Returns whether other values could make the server accept the rejected `item`. */
export function isEditable({ rejection }: QueueItem): boolean {
  // After `id_conflict`, the server already has an earlier attempt of the item.
  if (rejection === null || rejection.code === 'id_conflict') {
    return false;
  }
  return rejection.code === 'correction_conflict' || !isFinalRejection(rejection);
}

/** Returns the rejected item that the checklist `key` starts from, and replaces when it is submitted. */
export function findEditedItem(items: QueueItem[], key: DraftKey): ChecklistQueueItem | undefined {
  return items.filter(isChecklistItem).find(item => isEditable(item) && hasDraftKey(getDraftKey(item), key));
}

function toCorrectionDraft(item: QueueItem<'correctStage'>): StoredDraft {
  const { attachments, body } = item.write;
  const fields = toDraftFields(body);
  const answers = Object.entries({ ...body.checklist, ...body.checklistChanges });
  return {
    ...getDraftKey(item),
    subject: item.subject,
    values: {
      ...addDraftAttachments(EMPTY_STAGE_DRAFT, attachments),
      fields,
      typedFields: zStageField.options.filter(field => field in fields),
      checklist: Object.fromEntries(answers.flatMap(([name, answer]) => (answer ? [[name, answer]] : []))),
      tappedItems: answers.map(([name]) => name),
      note: body.reason,
    },
    initialValues: EMPTY_STAGE_DRAFT,
    removedMediaIds: body.supersededMediaIds,
    savedAtMs: item.submittedAtMs,
  };
}

/** Returns the stored draft of the checklist `key` or, without one, the draft of its rejected item. */
export function findChecklistDraft({ drafts, items }: UnsentWork, key: DraftKey): StoredDraft | undefined {
  const storedDraft = drafts.find(draft => hasDraftKey(draft, key));
  const item = findEditedItem(items, key);
  if (storedDraft || !item) {
    return storedDraft;
  }
  return isMove(item) ? toMoveDraft(item) : toCorrectionDraft(item);
}
