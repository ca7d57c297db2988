import type { Control } from 'react-hook-form';

import type { DraftMedia, StageDraft } from '../../redux/unsentWork/draftsSlice';
import type { StageDefinition, StageEvidence } from '../../services/generated/api';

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

export function getDraftMedia(draft: StageDraft): DraftMedia[] {
  return Object.values(draft.media).flat();
}

export function countPhotos(mediaItems: DraftMedia[] = []): number {
  return mediaItems.filter(media => media.kind === 'photo').length;
}
