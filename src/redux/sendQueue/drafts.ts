import type { WriteSubject } from './writeDefinitions';
import type {
  ChecklistAnswer,
  MediaCategory,
  MediaDetail,
  Stage,
  StageField,
} from '../../services/generated/api';
import type { Attachment } from '../../services/mediaUpload';
import type { StageFormMode } from '../../types/navigation';

/** A file on this phone, or media on the server that a correction keeps. */
export type DraftMedia = Attachment | MediaDetail;

/** The serializable form values of a stage's checklist. */
export interface StageDraft {
  media: Partial<Record<MediaCategory, DraftMedia[]>>;
  fields: Partial<Record<StageField, string>>;
  /** The fields that the user has typed in. A correction sends them even if they equal the initial values. */
  typedFields?: StageField[];
  checklist: Record<string, ChecklistAnswer>;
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
  savedAtMs: number;
}

export function hasDraftKey(draft: StoredDraft, { vehicleId, stage, mode }: DraftKey): boolean {
  return draft.vehicleId === vehicleId && draft.stage === stage && draft.mode === mode;
}

export function isAttachment(media: DraftMedia): media is Attachment {
  return 'fileName' in media;
}

export function getDraftAttachments(draft: StageDraft): Attachment[] {
  return Object.values(draft.media).flat().filter(isAttachment);
}
