import type { Control } from 'react-hook-form';

import type { DraftMedia, StageDraft } from '../../redux/sendQueue/drafts';
import type { StageDefinition, StageEvidence, VehicleDetail } from '../../services/generated/api';

export type StageDraftControl = Control<StageDraft, unknown, StageDraft>;

// This value is not translated, because the audit file prints it and is in English.
const NEVER_REGISTERED_REFERENCE = 'Never registered';

export function createStageDraft(
  definition: StageDefinition,
  {
    values = {},
    media: existingMedia = [],
    checklist = [],
  }: Partial<Pick<StageEvidence, 'values' | 'media' | 'checklist'>> = {},
): StageDraft {
  return {
    media: Object.fromEntries(
      definition.media.map(({ category }) => [
        category,
        existingMedia.filter(media => media.category === category),
      ]),
    ),
    fields: Object.fromEntries(definition.fields.map(({ field }) => [field, String(values[field] ?? '')])),
    checklist: Object.fromEntries(checklist.map(({ item, answer }) => [item, answer])),
    note: '',
  };
}

/** Returns the draft of a new move, with what earlier records of `vehicle` already give. */
export function createAdvanceDraft(definition: StageDefinition, vehicle: VehicleDetail): StageDraft {
  const { certificateNo, evidence, subject } = vehicle;
  const draft = createStageDraft(definition, {
    values: { certificateNo, referenceNumber: subject.isUnregistered ? NEVER_REGISTERED_REFERENCE : null },
    media:
      definition.stage === 'documents_verified'
        ? evidence.find(({ stage }) => stage === 'collected')?.media
        : [],
  });
  return definition.stage === 'collected' ? { ...draft, handover: { handedOverBy: '' } } : draft;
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
