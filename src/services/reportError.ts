import { toApiError } from './apiError';
import type { CrashReporter } from '../platform/system';

/** Records `error` without its message. Does nothing for a connection failure or a server's error response. */
export function reportError(crashReporter: CrashReporter, operation: string, error: unknown): void {
  const { message, stack } = toApiError(error);
  if (stack !== undefined) {
    crashReporter.recordError(Object.assign(new Error(`operation=${operation} ${message}`), { stack }));
  }
}
