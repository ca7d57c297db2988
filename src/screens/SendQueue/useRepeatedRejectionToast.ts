import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useToast } from '../../hooks/useToast';
import type { QueueItem } from '../../redux/sendQueue/types';
import type { ApiError } from '../../services/apiError';

/** Reports a retry that the server rejects again, since the item's card then looks unchanged. */
export function useRepeatedRejectionToast(items: QueueItem[]): void {
  const { t } = useTranslation();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const rejectionsByItemId = useRef(new Map<string, ApiError>());

  const reportRejection = useEffectEvent((rejection: ApiError) =>
    showToast({ type: 'error', text: t('queue.rejectedAgain', { reason: getErrorMessage(rejection) }) }),
  );

  useEffect(() => {
    for (const { id, rejection } of items) {
      if (!rejection) {
        continue;
      }
      const previousRejection = rejectionsByItemId.current.get(id);
      if (previousRejection && previousRejection !== rejection) {
        reportRejection(rejection);
      }
      rejectionsByItemId.current.set(id, rejection);
    }
  }, [items]);
}
