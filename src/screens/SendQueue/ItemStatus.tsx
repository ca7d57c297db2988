import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useStyles } from './styles';
import { IconLabel } from '../../components/ui/IconLabel';
import { selectHasNetwork } from '../../redux/deviceListeners';
import { useAppSelector } from '../../redux/hooks';
import { selectAttempts } from '../../redux/sendQueue/attemptsSlice';
import { selectIsBlocked } from '../../redux/sendQueue/selectors';
import type { QueueItem } from '../../redux/sendQueue/types';
import { getAttachments } from '../../redux/sendQueue/writeProperties';

export function ItemStatus({ item }: { item: QueueItem }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnline = useAppSelector(selectHasNetwork);
  const isBlocked = useAppSelector(state => selectIsBlocked(state, item));
  const attempt = useAppSelector(state => selectAttempts(state)[item.id]);

  if (attempt?.status === 'sending' && getAttachments(item.write).length > 0) {
    const percent = Math.floor(attempt.progress * 100);
    return (
      <>
        <IconLabel icon="cloud-upload-outline" label={t('queue.statuses.uploading', { percent })} />
        <View aria-hidden style={styles.progressTrack}>
          <View style={[styles.progressFill, { width: `${percent}%` }]} />
        </View>
      </>
    );
  }
  const onlineStatus = isBlocked ? 'blocked' : (attempt?.status ?? 'due');
  return <IconLabel icon="time-outline" label={t(`queue.statuses.${isOnline ? onlineStatus : 'offline'}`)} />;
}
