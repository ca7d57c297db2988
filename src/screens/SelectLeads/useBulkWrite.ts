import { useTranslation } from 'react-i18next';

import { useAwaitMutation } from '../../hooks/useAwaitMutation';
import { useToast } from '../../hooks/useToast';
import { type SubmitResult, useWriteAttempts } from '../../hooks/useWriteAttempts';
import type { BulkResult } from '../../services/generated/api';
import { formatCount } from '../../utils/formatting';

/** Sends a bulk action with one id for all attempts, and reports how many leads the server has changed. */
export function useBulkWrite(successKey: 'bulk.assign.done' | 'bulk.lost.done', onApplied: () => void) {
  const { t } = useTranslation();
  const showToast = useToast();
  const awaitMutation = useAwaitMutation();
  const { savedId, attemptWrite } = useWriteAttempts();

  async function submitBulkWrite(
    send: (id: string) => { unwrap(): Promise<BulkResult> },
  ): Promise<SubmitResult> {
    const result = await attemptWrite(id => awaitMutation(send(id)));
    if (result.status === 'sent') {
      const { changedCount } = result.data;
      const text =
        changedCount === null ? t('common.earlierAttempt.title') : t(successKey, formatCount(changedCount));
      showToast({ type: 'success', text });
      onApplied();
    }
    return result;
  }

  return { submitBulkWrite, earlierAttempt: savedId ? { onClose: onApplied } : undefined };
}
