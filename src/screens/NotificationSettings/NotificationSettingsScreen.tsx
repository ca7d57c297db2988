import { useTranslation } from 'react-i18next';

import { PermissionNotice } from './PermissionNotice';
import { QueryScreen } from '../../components/layout/QueryScreen';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { NotificationKindIcon } from '../../components/notifications/NotificationKindIcon';
import { ListCard } from '../../components/ui/Card';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { Text } from '../../components/ui/Text';
import { useAwaitMutation } from '../../hooks/useAwaitMutation';
import {
  useListNotificationSettingsQuery,
  useUpdateNotificationSettingMutation,
} from '../../services/notificationsApi';

export function NotificationSettingsScreen() {
  const { t } = useTranslation();
  const awaitMutation = useAwaitMutation();
  const settingsQuery = useListNotificationSettingsQuery();
  const [updateSetting] = useUpdateNotificationSettingMutation();
  const title = t('notifications.settings.title');

  return (
    <QueryScreen
      title={title}
      errorTitle={t('notifications.settings.errorTitle')}
      skeleton="rows"
      query={settingsQuery}
    >
      {settings => (
        <Screen title={title}>
          <ScrollBody query={settingsQuery}>
            <PermissionNotice />
            <SectionTitle title={t('notifications.settings.kindsTitle')} />
            <ListCard>
              {settings.map(({ kind, isEnabled }) => (
                <SwitchRow
                  key={kind}
                  leading={<NotificationKindIcon kind={kind} size={36} />}
                  title={t(`notifications.settings.kinds.${kind}.title`)}
                  subtitle={t(`notifications.settings.kinds.${kind}.description`)}
                  value={isEnabled}
                  onChange={value =>
                    awaitMutation(updateSetting({ kind, notificationSettingUpdate: { isEnabled: value } }))
                  }
                />
              ))}
            </ListCard>
            <Text variant="small" color="neutral">
              {t('notifications.settings.footnote')}
            </Text>
          </ScrollBody>
        </Screen>
      )}
    </QueryScreen>
  );
}
