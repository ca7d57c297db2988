import { useErrorMessage } from './useErrorMessage';
import { useToast } from './useToast';
import { type ApiError, toApiError } from '../services/apiError';

export type MutationResult<Data = unknown> =
  { status: 'sent'; data: Data } | { status: 'rejected'; error: ApiError };

/** Returns a function that awaits a write that cannot be queued, and reports its result in a toast. */
export function useAwaitMutation() {
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();

  return async function awaitMutation<Data>(
    mutation: { unwrap(): Promise<Data> },
    successText?: string,
  ): Promise<MutationResult<Data>> {
    try {
      const data = await mutation.unwrap();
      if (successText) {
        showToast({ type: 'success', text: successText });
      }
      return { status: 'sent', data };
    } catch (error) {
      showToast({ type: 'error', text: getErrorMessage(error) });
      return { status: 'rejected', error: toApiError(error) };
    }
  };
}
