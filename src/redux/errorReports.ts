import { isRejected, type PayloadAction, type SerializedError, type UnknownAction } from '@reduxjs/toolkit';

import type { StartListening } from './rootReducer';
import type { CrashReporter } from '../platform/system';
import { reportError } from '../services/reportError';

type RequestMeta = { arg: { endpointName: string }; aborted: boolean; condition: boolean };
type RejectedRequest = PayloadAction<unknown, string, RequestMeta, SerializedError>;

export function addErrorReportListener(startListening: StartListening, crashReporter: CrashReporter): void {
  startListening({
    predicate: (action: UnknownAction): action is RejectedRequest => isRejected(action),
    effect: ({ meta, payload, error }) => {
      // RTK Query also rejects a request that it skips or aborts.
      if (!meta.condition && !meta.aborted) {
        reportError(crashReporter, meta.arg.endpointName, payload ?? error);
      }
    },
  });
}
