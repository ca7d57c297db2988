import { useTranslation } from 'react-i18next';

import type { QueryStatus } from './RefreshFailureNotice';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { toApiError } from '../../services/apiError';
import { Skeleton } from '../skeleton/Skeleton';
import type { SkeletonShape } from '../skeleton/shapes';
import { StateMessage } from '../ui/StateMessage';

interface QueryFallbackProps {
  query: QueryStatus;
  errorTitle: string;
  /** For use inside a sheet or a form. */
  compact?: boolean;
  skeleton?: SkeletonShape;
}

/** Returns whether a query without data shows its skeleton, and not its error. */
export function isLoading({ error, isFetching }: QueryStatus): boolean {
  return !error || isFetching;
}

/** Returns whether the server answered that the item is gone or forbidden, which no retry changes. */
export function isUnavailable({ error }: QueryStatus): boolean {
  return Boolean(error) && ['not_found', 'forbidden'].includes(toApiError(error).code);
}

/** Renders the loading or error state of a query that has no data to show. */
export function QueryFallback({
  query,
  errorTitle,
  compact,
  skeleton = compact ? 'options' : 'cards',
}: QueryFallbackProps) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  if (isLoading(query)) {
    return <Skeleton shape={skeleton} />;
  }
  const messageProps = { compact, title: errorTitle, message: getErrorMessage(query.error) };
  if (isUnavailable(query)) {
    return <StateMessage icon="eye-off-outline" {...messageProps} />;
  }
  return (
    <StateMessage
      icon="cloud-offline-outline"
      action={{ label: t('common.tryAgain'), icon: 'refresh', variant: 'secondary', onPress: query.refetch }}
      {...messageProps}
    />
  );
}
