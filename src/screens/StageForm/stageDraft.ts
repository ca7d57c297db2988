import type { Control } from 'react-hook-form';

import type { DraftMedia, StageDraft } from '../../redux/unsentWork/draftsSlice';
import type { StageDefinition, StageEvidence, StageValues } from '../../services/generated/api';

export type StageDraftControl = Control<StageDraft, unknown, StageDraft>;

/** Returns a draft with only `prefilledValues`, or one that starts from the `evidence` being corrected. */
export function createStageDraft(
  definition: StageDefinition,
  prefilledValues: StageValues,
  evidence?: StageEvidence,
): StageDraft {
  const values = evidence?.values ?? prefilledValues;
  const existingMedia = evidence?.media ?? [];
  return {
    media: Object.fromEntries(
      definition.media.map(({ category }) => [
        category,
        existingMedia.filter(media => media.category === category),
      ]),
    ),
    fields: Object.fromEntries(definition.fields.map(({ field }) => [field, String(values[field] ?? '')])),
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
