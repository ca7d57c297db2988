import type { QueueItem } from './types';
import type { WriteSubject } from './writeDefinitions';
import { getWriteStage } from './writeProperties';
import type {
  ChecklistAnswer,
  Handover,
  MediaCategory,
  MediaDetail,
  MediaLimits,
  Stage,
  StageField,
  StageValues,
} from '../../services/generated/api';
import { zStageField } from '../../services/generated/zod.gen';
import type { Attachment } from '../../services/mediaUpload';
import type { FileFormRoute, StageFormMode, StoredFormValues } from '../../types/navigation';

/** A file on this phone, or media on the server that a correction keeps. */
export type DraftMedia = Attachment | MediaDetail;

/** The serializable form values of a stage's checklist. */
export interface StageDraft {
  media: Partial<Record<MediaCategory, DraftMedia[]>>;
  fields: Partial<Record<StageField, string>>;
  /** The fields that the user has typed in. A correction sends them even if they equal the initial values. */
  typedFields?: StageField[];
  checklist: Record<string, ChecklistAnswer>;
  /** The checklist items that the user has tapped, which are sent like `typedFields`. */
  tappedItems?: string[];
  /** Only a collection has one. */
  handover?: Handover;
  /** The note of an advance, or the reason of a correction. */
  note: string;
}

export interface DraftKey {
  vehicleId: string;
  stage: Stage;
  mode: StageFormMode;
}

export interface StoredDraft extends DraftKey {
  subject: WriteSubject;
  values: StageDraft;
  /** The values that the user started from. A correction sends only the difference. */
  initialValues: StageDraft;
  /** The media that a rejected correction removed. `initialValues` does not list it. */
  removedMediaIds?: string[];
  /** The only media of an earlier stage that a rejected move kept. `values` does not list it. */
  reusedMediaIds?: string[];
  savedAtMs: number;
}

/** Where the files of a pick belong. */
export interface PickRequest {
  category: MediaCategory;
  limits: MediaLimits;
  checklist?: DraftKey & { subject: WriteSubject };
  /** A form that has no draft, with its other values when the picker opened. */
  form?: { route: FileFormRoute; values: StoredFormValues };
}

export const EMPTY_STAGE_DRAFT: StageDraft = { media: {}, fields: {}, checklist: {}, note: '' };

export function addDraftAttachments(draft: StageDraft, attachments: Attachment[]): StageDraft {
  const media = { ...draft.media };
  for (const attachment of attachments) {
    media[attachment.category] = [...(media[attachment.category] ?? []), attachment];
  }
  return { ...draft, media };
}

export function hasDraftKey(draft: DraftKey, { vehicleId, stage, mode }: DraftKey): boolean {
  return draft.vehicleId === vehicleId && draft.stage === stage && draft.mode === mode;
}

export function isAttachment(media: DraftMedia): media is Attachment {
  return 'fileName' in media;
}

export function getDraftAttachments(draft: StageDraft): Attachment[] {
  return Object.values(draft.media).flat().filter(isAttachment);
}

export function toDraftFields(values: StageValues): StageDraft['fields'] {
  const fields = zStageField.options.filter(field => values[field] !== undefined && values[field] !== null);
  return Object.fromEntries(fields.map(field => [field, String(values[field])]));
}

/** Returns the draft from which a queued move was submitted. */
export function toMoveDraft({ write, subject, submittedAtMs }: QueueItem<'advanceStage'>): StoredDraft {
  const { vehicleId, attachments, reusedMediaIds, body } = write;
  const { media } = addDraftAttachments(EMPTY_STAGE_DRAFT, attachments);
  return {
    vehicleId,
    stage: getWriteStage(write),
    mode: 'advance',
    subject,
    values: {
      media,
      fields: toDraftFields(body),
      checklist: body.checklist ?? {},
      handover: body.handover ?? undefined,
      note: body.note ?? '',
    },
    initialValues: EMPTY_STAGE_DRAFT,
    reusedMediaIds,
    savedAtMs: submittedAtMs,
  };
}
