import { useTranslation } from 'react-i18next';

import { toApiError } from '../services/apiError';

/** Returns a function that describes a failed request in the user's words. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation();
  return function getErrorMessage(error) {
    const { code, currentStage, movedByName, changedByName, assigneeName, currentLeadStatus } =
      toApiError(error);
    if (currentStage && movedByName) {
      return t('errors.stageConflictDetail', { name: movedByName, stage: t(`stages.names.${currentStage}`) });
    }
    return t(`errors.${code}`, {
      changedByName,
      assigneeName,
      currentLeadStatus: currentLeadStatus && t(`leads.statuses.${currentLeadStatus}`),
    });
  };
}
