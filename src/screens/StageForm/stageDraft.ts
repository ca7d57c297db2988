import type { Control } from 'react-hook-form';

import type { DraftMedia, StageDraft } from '../../redux/sendQueue/drafts';
import type {
  StageDefinition,
  StageEvidence,
  StageValues,
  VehicleDetail,
} from '../../services/generated/api';

export type StageDraftControl = Control<StageDraft, unknown, StageDraft>;

/** Returns a draft with only `prefilledValues`, or one that starts from the `evidence` being corrected. */
export function createStageDraft(
  definition: StageDefinition,
  prefilledValues: StageValues,
  evidence?: Pick<StageEvidence, 'values' | 'media' | 'checklist'>,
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

/** Returns `definition` with the gas cylinder as a required item, if `vehicle` has one. */
export function applyVehicleRequirements(
  definition: StageDefinition,
  vehicle: VehicleDetail,
): StageDefinition {
  const { checklist } = definition;
  if (!vehicle.hasGasCylinder || !checklist?.optionalItems.includes('gas_cylinder')) {
    return definition;
  }
  return {
    ...definition,
    checklist: {
      ...checklist,
      requiredItems: ['gas_cylinder', ...checklist.requiredItems],
      optionalItems: checklist.optionalItems.filter(item => item !== 'gas_cylinder'),
    },
  };
}
