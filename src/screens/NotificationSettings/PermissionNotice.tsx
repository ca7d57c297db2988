import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/ui/Notice';
import { usePlatform } from '../../platform/PlatformContext';

export function PermissionNotice() {
  const { t } = useTranslation();
  const { appLifecycle, permissions, pushGateway, reminderScheduler } = usePlatform();
  const [hasPermission, setHasPermission] = useState<boolean | null>(null);
  const [canScheduleExactly, setCanScheduleExactly] = useState(true);

  useEffect(() => {
    function checkPermission(): void {
      pushGateway.hasPermission().then(setHasPermission);
      reminderScheduler.canScheduleExactly().then(setCanScheduleExactly);
    }
    checkPermission();
    // The user changes the permission in the phone's settings, then returns to the app.
    return appLifecycle.subscribe(checkPermission);
  }, [appLifecycle, pushGateway, reminderScheduler]);

  if (hasPermission === null) {
    return null;
  }
  if (hasPermission && !canScheduleExactly) {
    return (
      <Notice
        tone="warning"
        icon="alarm-outline"
        title={t('offline.lateAlarms.title')}
        message={t('offline.lateAlarms.message')}
        link={{ label: t('common.openSettings'), onPress: reminderScheduler.openAlarmSettings }}
      />
    );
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
