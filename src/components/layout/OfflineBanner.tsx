import { useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { selectCanReachServer } from '../../redux/deviceListeners';
import { useAppSelector } from '../../redux/hooks';
import { selectCacheUpdatedAtMs } from '../../redux/offlineCache/offlineCacheSlice';
import { selectFailedItems, selectVisibleItems } from '../../redux/sendQueue/selectors';
import { createStylesHook, radii, sizes, spacing } from '../../theme';
import { QueueCountPills } from '../sendQueue/QueueCountPills';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

function LastUpdated({ updatedAt }: { updatedAt: Date }) {
  const { t } = useTranslation();
  const dates = useDateFormatter();
  return (
    <Text variant="small" color="onGradientMuted">
      {t('queue.lastUpdated', { time: dates.formatRecentTime(updatedAt) })}
    </Text>
  );
}

/** Renders the offline state and a link to any unsent work. */
export function OfflineBanner() {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useStackNavigation();
  const isOffline = !useAppSelector(selectCanReachServer);
  const updatedAtMs = useAppSelector(state => (isOffline ? selectCacheUpdatedAtMs(state) : null));
  const isQueueScreen = useRoute().name === 'SendQueue';
  const hasQueueLink = useAppSelector(state => !isQueueScreen && selectVisibleItems(state).length > 0);
  const hasFailedItems = useAppSelector(state => selectFailedItems(state).length > 0);
  if (!isOffline && !hasQueueLink) {
    return null;
  }

  const queueTitle = t(hasFailedItems ? 'queue.needsAttention' : 'queue.statuses.sending');
  const content = (
    <Row gap="sm" style={styles.content}>
      <Icon
        name={isOffline ? 'cloud-offline-outline' : 'cloud-upload-outline'}
        size={18}
        color="onGradient"
      />
      <Row fill style={styles.labels}>
        <Text variant="smallStrong" color="onGradient">
          {isOffline ? t('common.offline') : queueTitle}
        </Text>
        {updatedAtMs !== null && <LastUpdated updatedAt={new Date(updatedAtMs)} />}
      </Row>
      <QueueCountPills />
    </Row>
  );
  return (
    <View style={styles.banner}>
      {hasQueueLink ? (
        <Touchable onPress={() => navigation.navigate('SendQueue')}>{content}</Touchable>
      ) : (
        content
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  // The banner extends under the header, to fill the gaps beside the header's rounded corners.
  banner: { marginTop: -radii.header, paddingTop: radii.header, backgroundColor: colors.inverseSurface },
  content: { minHeight: sizes.touchTarget, paddingVertical: spacing.xs, paddingHorizontal: spacing.lg },
  labels: { flexWrap: 'wrap', columnGap: spacing.sm },
}));
