import { useTranslation } from 'react-i18next';

import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useGetUnreadSummaryQuery } from '../../services/notificationsApi';
import { IconButton } from '../ui/IconButton';

export function NotificationBell() {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { data: unreadSummary } = useGetUnreadSummaryQuery();
  return (
    <IconButton
      icon="notifications-outline"
      label={t('notifications.inbox.title')}
      badgeCount={unreadSummary?.unreadCount}
      onPress={() => navigation.navigate('Inbox')}
    />
  );
}
