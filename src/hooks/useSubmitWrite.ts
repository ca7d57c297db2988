import { useTranslation } from 'react-i18next';

import { useErrorMessage } from './useErrorMessage';
import { useProfile } from './useProfile';
import { useToast } from './useToast';
import { useAppDispatch } from '../redux/hooks';
import { type SubmitOptions, submitWrite } from '../redux/sendQueue/submitWrite';
import type { WriteResult } from '../redux/sendQueue/types';
import type { QueueableWrite } from '../redux/sendQueue/writeDefinitions';

/** Returns a function that submits a queueable write, and reports its result in a toast. */
export function useSubmitWrite(): (
  write: QueueableWrite,
  successText: string,
  options?: SubmitOptions,
) => Promise<WriteResult> {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { id: userId } = useProfile();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();

  return async (write, successText, options) => {
    const result = await dispatch(submitWrite(userId, write, options));
    if (result.status === 'rejected') {
      showToast({ type: 'error', text: getErrorMessage(result.error) });
    } else if (result.status === 'queued') {
      showToast({ type: 'info', text: t(`queue.causes.${result.cause}`) });
    } else {
      showToast({ type: 'success', text: successText });
    }
    return result;
  };
}
