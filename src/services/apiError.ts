import { isAxiosError, isCancel } from 'axios';
import { z, ZodError } from 'zod';

import type { ErrorCode, ErrorResponse } from './generated/api';
import { zErrorResponse } from './generated/zod.gen';

/** Failures that have no `ErrorResponse` from the server. */
export type ClientErrorCode =
  'unreachable' | 'timeout' | 'invalid_response' | 'file_missing' | 'storage_failed' | 'unexpected';

export interface ApiError extends Omit<ErrorResponse, 'code'> {
  code: ErrorCode | ClientErrorCode;
  /** null when no response arrived. */
  httpStatus: number | null;
  /** The stack frames. Only a defect in the app or its schemas has them, and `reportError` records it. */
  stack?: string;
}

/** The fields that an `ErrorResponse` has in every version of the server. */
const anyErrorSchema = z.object({ code: z.string().regex(/^[a-z][a-z0-9_]*$/), message: z.string() });

function isApiError(error: unknown): error is ApiError {
  return typeof error === 'object' && error !== null && 'httpStatus' in error;
}

type ThrownValue = Partial<Error> & { code?: unknown };

/** Returns the stack without the error's message, which can quote customer data. */
function getStackFrames({ stack = '', message = '' }: ThrownValue): string {
  return stack.replace(message, '');
}

export function toSchemaError(
  error: ThrownValue & { issues: readonly { path?: readonly unknown[] }[] },
): ApiError {
  const message = `schema rejected fields=[${error.issues.map(issue => issue.path?.join('.')).join(', ')}]`;
  return { code: 'invalid_response', message, httpStatus: null, stack: getStackFrames(error) };
}

/** Converts anything that a request can throw into a serializable `ApiError`. */
export function toApiError(error: unknown): ApiError {
  if (isApiError(error)) {
    return error;
  }
  if (error instanceof ZodError) {
    return toSchemaError(error);
  }
  // Only a timer aborts a request.
  if (isCancel(error)) {
    return { code: 'timeout', message: 'the request was aborted after its timeout', httpStatus: null };
  }
  if (!isAxiosError(error)) {
    const exception: ThrownValue = Object(error);
    const message = `type=${exception.name} code=${exception.code}`;
    return { code: 'unexpected', message, httpStatus: null, stack: getStackFrames(exception) };
  }
  const { response, message } = error;
  if (!response) {
    return { code: 'unreachable', message, httpStatus: null };
  }
  const body = anyErrorSchema.safeParse(response.data);
  if (body.success) {
    // A newer server can send details with values that this app cannot translate.
    const knownError = zErrorResponse.safeParse(response.data).data;
    return { ...(knownError ?? { ...body.data, code: 'unknown' }), httpStatus: response.status };
  }
  // The body size limit and reverse proxies respond in plain text or HTML.
  const code = response.status === 413 ? 'request_too_large' : 'invalid_response';
  return { code, message, httpStatus: response.status };
}

/**
 * Returns whether the server was reached but failed or did not answer, so the write may have been applied.
 */
export function isServerFailure({ code, httpStatus }: ApiError): boolean {
  return code === 'timeout' || httpStatus === 500;
}

export function isConnectionFailure({ code, httpStatus }: ApiError): boolean {
  const isProxyResponse = code === 'invalid_response' && httpStatus !== null;
  return code === 'unreachable' || code === 'timeout' || isProxyResponse;
}

const FINAL_ERROR_CODES: ApiError['code'][] = [
  'correction_conflict',
  'lead_status_conflict',
  'pickup_changed',
  'stage_conflict',
  'task_reopened',
  'vehicle_cancelled',
  'vehicle_closed',
];

/** Returns whether a newer decision has replaced the state that the write needs, so that no retry can succeed. */
export function isFinalRejection({ code }: ApiError): boolean {
  return FINAL_ERROR_CODES.includes(code);
}
