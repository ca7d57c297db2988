import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useStyles } from './styles';
import { NumberPlate } from '../../components/NumberPlate';
import { NotificationKindIcon } from '../../components/notifications/NotificationKindIcon';
import { Card } from '../../components/ui/Card';
import { Column, Row, SplitRow } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import type { NotificationDetail } from '../../services/generated/api';
import { formatNotificationSubject } from '../../utils/formatNames';
import { joinDetails } from '../../utils/formatting';

interface NotificationCardProps {
  notification: NotificationDetail;
  onPress(): void;
}

export function NotificationCard({ notification, onPress }: NotificationCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const dates = useDateFormatter();
  const { kind, actorName, subject, detail, scheduledAt, createdAt, readAt } = notification;
  const isPickup = kind.startsWith('pickup_') || kind === 'collection_reported';
  // The title of a lead's new owner already contains `detail`.
  const isOwnerChange = kind.startsWith('lead');
  const time = scheduledAt && dates.formatDayAndTime(scheduledAt);
  const details = joinDetails(
    time && (isPickup ? time : t('notifications.inbox.due', { time })),
    !isOwnerChange && detail,
  );

  return (
    <Card onPress={onPress} style={[styles.card, !readAt && styles.unreadCard]}>
      <NotificationKindIcon kind={kind} />
      <Column fill gap="xs">
        <Text variant="smallStrong" color={readAt ? 'neutral' : 'primary'}>
          {t(`notifications.titles.${kind}`, { actorName, detail, stage: notification.stage })}
        </Text>
        {isPickup || notification.vehicleId ? (
          <Row>
            <NumberPlate registrationNumber={subject} />
          </Row>
        ) : (
          <Text variant="bodyStrong" numberOfLines={2}>
            {kind.startsWith('leads_')
              ? t(`notifications.bodies.${kind}`, { subject, detail })
              : formatNotificationSubject(notification, t)}
          </Text>
        )}
        {details ? (
          <Text variant="small" numberOfLines={3}>
            {details}
          </Text>
        ) : null}
        <SplitRow>
          <Text variant="caption" color="neutral">
            {t('notifications.inbox.age', { duration: dates.formatElapsed(createdAt) })}
          </Text>
          {!readAt && (
            <View style={styles.unreadBadge}>
              <Text variant="captionStrong" color="onGold">
                {t('notifications.inbox.unread')}
              </Text>
            </View>
          )}
        </SplitRow>
      </Column>
    </Card>
  );
}
