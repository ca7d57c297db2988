import type { ApiError } from '../../services/apiError';
import type {
  CommentCreate,
  EvidenceAdditionCreate,
  InteractionCreate,
  LeadCreate,
  LeadStatusUpdate,
  PickupFailure,
  PickupStart,
  StageCorrection,
  StageMove,
  TaskCreate,
  TaskTransition,
} from '../../services/generated/api';
import type { Attachment } from '../../services/mediaUpload';

/** A request body without the fields that `sendWrite` adds. */
type WriteBody<RequestBody> = Omit<RequestBody, 'id' | 'ageMs' | 'mediaIds'>;

/**
 * A user action that does not depend on the server's response, and so can be sent later. A new member needs a
 * case in `sendWrite` and a title in `queue.json`. Members are stored, so changing one needs a migration.
 */
export type QueueableWrite =
  | { type: 'createLead'; body: WriteBody<LeadCreate> }
  | { type: 'changeLeadStatus'; leadId: string; body: WriteBody<LeadStatusUpdate> }
  | { type: 'logInteraction'; leadId: string; body: WriteBody<InteractionCreate> }
  | { type: 'startPickup'; pickupId: string; vehicleId: string; body: WriteBody<PickupStart> }
  | { type: 'failPickup'; pickupId: string; vehicleId: string; body: WriteBody<PickupFailure> }
  | { type: 'advanceStage'; vehicleId: string; attachments: Attachment[]; body: WriteBody<StageMove> }
  | { type: 'correctStage'; vehicleId: string; attachments: Attachment[]; body: WriteBody<StageCorrection> }
  | {
      type: 'addEvidence';
      vehicleId: string;
      attachments: Attachment[];
      body: WriteBody<EvidenceAdditionCreate>;
    }
  | { type: 'createTask'; body: WriteBody<TaskCreate> }
  | { type: 'startTask'; taskId: string; body?: WriteBody<TaskTransition> }
  | { type: 'completeTask'; taskId: string; body?: WriteBody<TaskTransition> }
  | { type: 'addComment'; taskId: string; body: WriteBody<CommentCreate> };

export interface SubmittedWrite {
  /** The server applies each id once, and uses it as the id of the row that the write creates. */
  id: string;
  submittedAtMs: number;
  write: QueueableWrite;
}

/** The customer or task that a queue item or a draft is about. */
export interface WriteSubject {
  name: string;
  registrationNumber: string | null;
}

export interface WriteError extends ApiError {
  /** Set when the file of this attachment caused the error. */
  attachmentId?: string;
}

export interface QueueItem extends SubmittedWrite {
  userId: string;
  subject: WriteSubject;
  /** A rejected item is not sent again until the user decides what to do with it. */
  rejection: WriteError | null;
}

/** Why a write was stored on the phone without the server's answer. */
export type QueueCause =
  'offline' | 'blocked' | 'deferred' | 'uploading' | 'timeout' | 'serverError' | 'serverUnavailable';

export type WriteResult =
  | { status: 'sent'; id: string }
  | { status: 'queued'; id: string; cause: QueueCause }
  | { status: 'rejected'; error: ApiError };
