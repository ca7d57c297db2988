import { dependsOn, isRejectedStart } from './dependencies';
import {
  type DraftKey,
  getDraftAttachments,
  hasDraftKey,
  type PickRequest,
  type StoredDraft,
} from './drafts';
import type { QueueItem } from './types';
import { getAttachments } from './writeProperties';
import type { MediaSource } from '../../platform/mediaPicker';
import type { Attachment } from '../../services/mediaUpload';

/** One user's stored queue and drafts. Each function below returns a changed copy, for `commitChanges`. */
export interface UnsentWork {
  items: QueueItem[];
  uploadedAttachmentIds: string[];
  drafts: StoredDraft[];
  /** Set while the camera or the gallery is open. */
  pendingPick?: PickRequest & { source: MediaSource };
  /** The leads that were added without the server's duplicate warning, and have since been sent. */
  uncheckedLeadIds?: string[];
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

/** Returns the rejected start of the pickup of `item`'s vehicle. */
export function findRejectedStart(work: UnsentWork, item: QueueItem): QueueItem | undefined {
  return work.items.find(other => other.id !== item.id && isRejectedStart(other) && dependsOn(item, other));
}

/** Removes the rejected start that has no use once `item` is resolved. */
export function removeRejectedStart(work: UnsentWork, item: QueueItem): UnsentWork {
  const start = findRejectedStart(work, item);
  return start ? removeItem(work, start.id) : work;
}

export function addUncheckedLead(work: UnsentWork, leadId: string): UnsentWork {
  return { ...work, uncheckedLeadIds: [...(work.uncheckedLeadIds ?? []), leadId] };
}

export function removeUncheckedLead(work: UnsentWork, leadId: string): UnsentWork {
  return { ...work, uncheckedLeadIds: work.uncheckedLeadIds?.filter(id => id !== leadId) };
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
