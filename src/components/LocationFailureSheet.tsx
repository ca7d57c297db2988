import { useTranslation } from 'react-i18next';

import type { DeviceLocationRequest } from '../hooks/useDeviceLocation';
import { usePlatform } from '../platform/PlatformContext';
import { ConfirmSheet } from './ui/ConfirmSheet';

interface LocationFailureSheetProps {
  request: DeviceLocationRequest;
  hasPhotos?: boolean;
  onRetry(): void;
}

/** Explains why `request` has no location, and offers the recovery action for that failure. */
export function LocationFailureSheet({
  request: { failure, clearFailure },
  hasPhotos,
  onRetry,
}: LocationFailureSheetProps) {
  const { t } = useTranslation();
  const { permissions } = usePlatform();
  if (!failure) {
    return null;
  }
  const recoveryActions = {
    permissionDenied: () => permissions.openAppSettings(),
    servicesDisabled: () => permissions.openLocationSettings(),
    timeout: onRetry,
  };
  const explanation = t(`location.${failure}.message`);
  return (
    <ConfirmSheet
      icon="location-outline"
      title={t(`location.${failure}.title`)}
      message={hasPhotos ? `${explanation} ${t('location.photosKept')}` : explanation}
      confirmLabel={t(failure === 'timeout' ? 'common.tryAgain' : 'common.openSettings')}
      cancelLabel={t('common.notNow')}
      onConfirm={() => {
        clearFailure();
        recoveryActions[failure]();
      }}
      onClose={clearFailure}
    />
  );
}
