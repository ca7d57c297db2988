import { useTranslation } from 'react-i18next';

import { QueueCountPills } from '../../components/sendQueue/QueueCountPills';
import { MenuRow } from '../../components/ui/ListRow';
import { Column } from '../../components/ui/Stack';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useAppSelector } from '../../redux/hooks';
import { selectDrafts } from '../../redux/sendQueue/unsentWorkSlice';

export function SendQueueRow() {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const draftCount = useAppSelector(state => selectDrafts(state).length);
  return (
    <MenuRow
      icon="cloud-upload-outline"
      title={t('queue.title')}
      subtitle={draftCount > 0 ? t('queue.drafts.count', { count: draftCount }) : undefined}
      trailing={
        <Column gap="xs">
          <QueueCountPills />
        </Column>
      }
      onPress={() => navigation.navigate('SendQueue')}
    />
  );
}
