import { useTranslation } from 'react-i18next';

import { useAwaitMutation } from './useAwaitMutation';
import { useToast } from './useToast';
import { usePlatform } from '../platform/PlatformContext';
import type { SharedFile } from '../platform/shareSheet';
import { reportError } from '../services/reportError';

/** Passes the file that a mutation returns to the share sheet. Reports either failure in a toast. */
export function useShareFile() {
  const { t } = useTranslation();
  const { crashReporter, shareSheet } = usePlatform();
  const showToast = useToast();
  const awaitMutation = useAwaitMutation();

  return async function shareFile(mutation: { unwrap(): Promise<SharedFile> }): Promise<void> {
    const result = await awaitMutation(mutation);
    if (result.status === 'sent') {
      await shareSheet.shareFile(result.data).catch(error => {
        reportError(crashReporter, 'shareFile', error);
        showToast({ type: 'error', text: t('common.shareFailed') });
      });
    }
  };
}
