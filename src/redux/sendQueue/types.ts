import type { QueueableWrite, WriteSubject, WriteType } from './writeDefinitions';
import type { ApiError } from '../../services/apiError';

export interface WriteError extends ApiError {
  /** Set when the file of this attachment caused the error. */
  attachmentId?: string;
}

export interface QueueItem<Type extends WriteType = WriteType> {
  /** The server applies each id once, and uses it as the id of the row that the write creates. */
  id: string;
  submittedAtMs: number;
  write: QueueableWrite<Type>;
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
