import { useTranslation } from 'react-i18next';

import { useAppSelector } from '../../redux/hooks';
import { selectFailedItems, selectVisibleItems } from '../../redux/sendQueue/selectors';
import { Pill } from '../ui/Pill';

export function QueueCountPills() {
  const { t } = useTranslation();
  const failedCount = useAppSelector(state => selectFailedItems(state).length);
  const pendingCount = useAppSelector(state => selectVisibleItems(state).length) - failedCount;
  return (
    <>
      {pendingCount > 0 && <Pill tone="warning" label={t('queue.pendingCount', { count: pendingCount })} />}
      {failedCount > 0 && <Pill tone="danger" label={t('queue.failedCount', { count: failedCount })} />}
    </>
  );
}
