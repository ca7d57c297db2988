import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/ui/Notice';
import { usePlatform } from '../../platform/PlatformContext';

export function PermissionNotice() {
  const { t } = useTranslation();
  const { appLifecycle, permissions, pushGateway } = usePlatform();
  const [hasPermission, setHasPermission] = useState<boolean | null>(null);

  useEffect(() => {
    const checkPermission = () => pushGateway.hasPermission().then(setHasPermission);
    checkPermission();
    // The user changes the permission in the phone's settings, then returns to the app.
    return appLifecycle.subscribe(checkPermission);
  }, [appLifecycle, pushGateway]);

  if (hasPermission === null) {
    return null;
  }
  return hasPermission ? (
    <Notice tone="success" icon="checkmark-circle" title={t('notifications.settings.allowed')} />
  ) : (
    <Notice
      tone="warning"
      icon="notifications-off"
      title={t('notifications.settings.blocked')}
      message={t('notifications.settings.blockedMessage')}
      link={{ label: t('common.openSettings'), onPress: permissions.openAppSettings }}
    />
  );
}
