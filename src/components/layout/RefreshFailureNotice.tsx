import { useTranslation } from 'react-i18next';

import { selectHasNetwork } from '../../redux/deviceListeners';
import { useAppSelector } from '../../redux/hooks';
import { Notice } from '../ui/Notice';

export interface QueryStatus {
  error?: unknown;
  isFetching: boolean;
  refetch(): unknown;
}

/** Says that the data on screen is stale. While offline, the offline banner already does. */
export function RefreshFailureNotice({ query }: { query: QueryStatus }) {
  const { t } = useTranslation();
  const isOnline = useAppSelector(selectHasNetwork);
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
