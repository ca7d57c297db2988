import { useTranslation } from 'react-i18next';

import { selectHasNetwork } from '../../redux/deviceListeners';
import { useAppSelector } from '../../redux/hooks';
import { Notice } from '../ui/Notice';

export interface QueryStatus {
  error?: unknown;
  isFetching: boolean;
  /** True if the data was selected from what is saved on the phone. */
  isSaved?: boolean;
  refetch(): unknown;
}

/** Renders a notice that the data is incomplete or, unless the offline banner already says so, stale. */
export function RefreshFailureNotice({ query }: { query: QueryStatus }) {
  const { t } = useTranslation();
  const isOnline = useAppSelector(selectHasNetwork);
  if (query.isSaved) {
    return (
      <Notice
        tone="info"
        icon="phone-portrait-outline"
        title={t('offline.savedList.title')}
        message={t('offline.savedList.message')}
        link={isOnline ? { label: t('common.tryAgain'), onPress: query.refetch } : undefined}
      />
    );
  }
  if (!query.error || query.isFetching || !isOnline) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      icon="cloud-offline-outline"
      title={t('common.refreshFailed')}
      link={{ label: t('common.tryAgain'), onPress: query.refetch }}
    />
  );
}
