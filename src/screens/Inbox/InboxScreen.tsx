import { useTranslation } from 'react-i18next';

import { NotificationCard } from './NotificationCard';
import { PagedList } from '../../components/layout/PagedList';
import { Screen } from '../../components/layout/Screen';
import { IconButton } from '../../components/ui/IconButton';
import { useAwaitMutation } from '../../hooks/useAwaitMutation';
import type { NotificationDetail } from '../../services/generated/api';
import { isUnassignment } from '../../services/notifications/notificationContent';
import {
  useGetUnreadSummaryQuery,
  useListNotificationPagesInfiniteQuery,
  useMarkNotificationsReadMutation,
} from '../../services/notificationsApi';
import type { StackScreenProps } from '../../types/navigation';

export function InboxScreen({ navigation }: StackScreenProps<'Inbox'>) {
  const { t } = useTranslation();
  const awaitMutation = useAwaitMutation();
  const notificationsQuery = useListNotificationPagesInfiniteQuery();
  const { data: unreadSummary } = useGetUnreadSummaryQuery();
  const [markRead] = useMarkNotificationsReadMutation();
  const canMarkAllRead = Boolean(notificationsQuery.currentData && unreadSummary?.unreadCount);

  function openNotification(notification: NotificationDetail) {
    const { id, readAt } = notification;
    const { leadId, pickupId, taskId, vehicleId } = isUnassignment(notification) ? {} : notification;
    if (taskId) {
      navigation.navigate('TaskDetail', { taskId });
    } else if (pickupId) {
      navigation.navigate('PickupDetail', { pickupId });
    } else if (vehicleId) {
      navigation.navigate('VehicleDetail', { vehicleId });
    } else if (leadId) {
      navigation.navigate('LeadDetail', { leadId });
    } else if (!readAt) {
      // The other notifications are marked by the screen of their item.
      awaitMutation(markRead({ readSelection: { notificationId: id } }));
    }
  }

  return (
    <Screen
      title={t('notifications.inbox.title')}
      headerActions={
        <>
          {canMarkAllRead && (
            <IconButton
              icon="checkmark-done-outline"
              label={t('notifications.inbox.markAllRead')}
              onPress={() =>
                awaitMutation(markRead({ readSelection: {} }), t('notifications.inbox.markedAllRead'))
              }
            />
          )}
          <IconButton
            icon="settings-outline"
            label={t('notifications.settings.title')}
            onPress={() => navigation.navigate('NotificationSettings')}
          />
        </>
      }
    >
      <PagedList
        query={notificationsQuery}
        renderItem={notification => (
          <NotificationCard notification={notification} onPress={() => openNotification(notification)} />
        )}
        errorTitle={t('notifications.inbox.errorTitle')}
        skeleton="rowCards"
        emptyState={{
          icon: 'notifications-outline',
          title: t('notifications.inbox.emptyTitle'),
          message: t('notifications.inbox.emptyMessage'),
        }}
      />
    </Screen>
  );
}
