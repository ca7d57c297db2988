import { useTranslation } from 'react-i18next';

import { usePlatform } from '../../platform/PlatformContext';
import { ConfirmSheet } from '../ui/ConfirmSheet';

export function CameraPermissionSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const { permissions } = usePlatform();
  return (
    <ConfirmSheet
      icon="camera-outline"
      title={t('media.permission.title')}
      message={t('media.permission.message')}
      confirmLabel={t('common.openSettings')}
      cancelLabel={t('common.notNow')}
      onConfirm={() => {
        onClose();
        permissions.openAppSettings();
      }}
      onClose={onClose}
    />
  );
}
