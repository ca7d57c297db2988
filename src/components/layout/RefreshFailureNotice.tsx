import { useTranslation } from 'react-i18next';

import { selectHasNetwork } from '../../redux/deviceListeners';
import { useAppSelector } from '../../redux/hooks';
import { Notice } from '../ui/Notice';

export interface QueryStatus {
  error?: unknown;
  isFetching: boolean;
  refetch(): unknown;
}

/** Renders a notice that the data is stale, unless the offline banner is already displayed. */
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
