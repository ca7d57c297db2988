import type { Control } from 'react-hook-form';

import type {
  ChecklistAnswer,
  MediaCategory,
  MediaDetail,
  StageDefinition,
  StageEvidence,
  StageField,
} from '../../services/generated/api';
import type { Attachment } from '../../services/mediaUpload';

/** A file on this phone, or media on the server that a correction keeps. */
export type DraftMedia = Attachment | MediaDetail;

/** The serializable form values of a stage's checklist. */
export interface StageDraft {
  media: Partial<Record<MediaCategory, DraftMedia[]>>;
  fields: Partial<Record<StageField, string>>;
  checklist: Record<string, ChecklistAnswer>;
  /** The note of an advance, or the reason of a correction. */
  note: string;
}

export type StageDraftControl = Control<StageDraft, unknown, StageDraft>;

/** Returns an empty draft, or one that starts from the `evidence` being corrected. */
export function createStageDraft(definition: StageDefinition, evidence?: StageEvidence): StageDraft {
  const existingMedia = evidence?.media ?? [];
  return {
    media: Object.fromEntries(
      definition.media.map(({ category }) => [
        category,
        existingMedia.filter(media => media.category === category),
      ]),
    ),
    fields: Object.fromEntries(
      definition.fields.map(({ field }) => [field, String(evidence?.values[field] ?? '')]),
    ),
    checklist: Object.fromEntries((evidence?.checklist ?? []).map(({ item, answer }) => [item, answer])),
    note: '',
  };
}

export function isAttachment(media: DraftMedia): media is Attachment {
  return 'fileName' in media;
}

export function getDraftMedia(draft: StageDraft): DraftMedia[] {
  return Object.values(draft.media).flat();
}

export function countPhotos(mediaItems: DraftMedia[] = []): number {
  return mediaItems.filter(media => media.kind === 'photo').length;
}
