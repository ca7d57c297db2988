import { type DraftKey, getDraftAttachments, hasDraftKey, type StoredDraft } from './drafts';
import type { QueueItem } from './types';
import { getAttachments } from './writeProperties';
import type { Attachment } from '../../services/mediaUpload';

/** One user's stored queue and drafts. Each function below returns a changed copy, for `commitChanges`. */
export interface UnsentWork {
  items: QueueItem[];
  uploadedAttachmentIds: string[];
  drafts: StoredDraft[];
}

export const NO_UNSENT_WORK: UnsentWork = { items: [], uploadedAttachmentIds: [], drafts: [] };

export function removeItem(work: UnsentWork, itemId: string): UnsentWork {
  return { ...work, items: work.items.filter(item => item.id !== itemId) };
}

/** Appends `item`, and removes an earlier item with its id, as after a double tap. */
export function addItem(work: UnsentWork, item: QueueItem): UnsentWork {
  return { ...work, items: [...removeItem(work, item.id).items, item] };
}

export function updateItem(work: UnsentWork, itemId: string, changes: Partial<QueueItem>): UnsentWork {
  return { ...work, items: work.items.map(item => (item.id === itemId ? { ...item, ...changes } : item)) };
}

export function markUploaded(work: UnsentWork, attachmentId: string): UnsentWork {
  return { ...work, uploadedAttachmentIds: [...work.uploadedAttachmentIds, attachmentId] };
}

export function removeDraft(work: UnsentWork, key: DraftKey): UnsentWork {
  return { ...work, drafts: work.drafts.filter(draft => !hasDraftKey(draft, key)) };
}

export function putDraft(work: UnsentWork, draft: StoredDraft): UnsentWork {
  return { ...work, drafts: [draft, ...removeDraft(work, draft).drafts] };
}

export function listAttachments({ items, drafts }: UnsentWork): Attachment[] {
  return [
    ...items.flatMap(item => getAttachments(item.write)),
    ...drafts.flatMap(draft => getDraftAttachments(draft.values)),
  ];
}

export function pruneUploadedIds(work: UnsentWork): UnsentWork {
  const attachmentIds = listAttachments(work).map(({ id }) => id);
  return {
    ...work,
    uploadedAttachmentIds: work.uploadedAttachmentIds.filter(id => attachmentIds.includes(id)),
  };
}
