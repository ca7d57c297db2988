import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useAppSelector } from '../../redux/hooks';
import { selectQueueItems } from '../../redux/sendQueue/unsentWorkSlice';
import { Notice } from '../ui/Notice';

/** Renders a link to the queue on the screen of a lead or task that the server does not have yet. */
export function UnsentNotice({ itemId }: { itemId: string }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const getErrorMessage = useErrorMessage();
  const item = useAppSelector(state => selectQueueItems(state).find(({ id }) => id === itemId));
  if (!item) {
    return null;
  }
  return item.rejection ? (
    <Notice
      tone="danger"
      icon="alert-circle"
      title={t('offline.unsent.title')}
      message={getErrorMessage(item.rejection)}
      link={{ label: t('queue.review'), onPress: () => navigation.navigate('SendQueue') }}
    />
  ) : (
    <Notice
      tone="warning"
      icon="cloud-upload-outline"
      title={t('offline.unsent.title')}
      message={t(
        item.write.type === 'createLead' ? 'offline.unsent.createLead' : 'offline.unsent.createTask',
      )}
    />
  );
}
