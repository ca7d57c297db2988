import { useTranslation } from 'react-i18next';

import { toApiError } from '../services/apiError';

/** Returns a function that describes a failed request in the user's words. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation();
  return function getErrorMessage(error) {
    const { code, currentStage, movedByName, currentLeadStatus, ...details } = toApiError(error);
    if (currentStage && movedByName) {
      return t('errors.stageConflictDetail', { name: movedByName, stage: t(`stages.names.${currentStage}`) });
    }
    if (code === 'rate_limited' && details.retryAfterSeconds) {
      return t('errors.rateLimitDetail', { count: Math.ceil(details.retryAfterSeconds / 60) });
    }
    return t(`errors.${code}`, {
      ...details,
      currentLeadStatus: currentLeadStatus && t(`leads.statuses.${currentLeadStatus}`),
    });
  };
}
