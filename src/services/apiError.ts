import { isAxiosError, isCancel } from 'axios';
import { ZodError } from 'zod';

import type { ErrorCode, ErrorResponse } from './generated/api';
import { zErrorResponse } from './generated/zod.gen';

/** Failures that have no `ErrorResponse` from the server. */
export type ClientErrorCode =
  'unreachable' | 'timeout' | 'invalid_response' | 'file_missing' | 'storage_failed' | 'unexpected';

export interface ApiError extends Omit<ErrorResponse, 'code'> {
  code: ErrorCode | ClientErrorCode;
  /** null when no response arrived. */
  httpStatus: number | null;
}

function isApiError(error: unknown): error is ApiError {
  return typeof error === 'object' && error !== null && 'httpStatus' in error;
}

/** Converts anything that a request can throw into a serializable `ApiError`. */
export function toApiError(error: unknown): ApiError {
  if (isApiError(error)) {
    return error;
  }
  if (error instanceof ZodError) {
    return { code: 'invalid_response', message: error.message, httpStatus: null };
  }
  // Only a timer aborts a request.
  if (isCancel(error)) {
    return { code: 'timeout', message: 'the request was aborted after its timeout', httpStatus: null };
  }
  if (!isAxiosError(error)) {
    return { code: 'unexpected', message: String(error), httpStatus: null };
  }
  const { response, message } = error;
  if (!response) {
    return { code: 'unreachable', message, httpStatus: null };
  }
  const body = zErrorResponse.safeParse(response.data);
  if (body.success) {
    return { ...body.data, httpStatus: response.status };
  }
  // The body size limit and reverse proxies respond in plain text or HTML.
  const code = response.status === 413 ? 'request_too_large' : 'invalid_response';
  return { code, message, httpStatus: response.status };
}

/** Whether the server was reached but failed or did not answer, so the write may have been applied. */
export function isServerFailure({ code, httpStatus }: ApiError): boolean {
  return code === 'timeout' || httpStatus === 500;
}
