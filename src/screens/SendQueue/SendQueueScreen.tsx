import { useTranslation } from 'react-i18next';

import { FailureDetails } from './FailureDetails';
import { ItemActions } from './ItemActions';
import { ItemStatus } from './ItemStatus';
import { LinkedItems } from './LinkedItems';
import { DraftCard, ItemCard } from './WorkCards';
import { useStyles } from './styles';
import { useRepeatedRejectionToast } from './useRepeatedRejectionToast';
import { QueryScreen } from '../../components/layout/QueryScreen';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { Column, SplitRow } from '../../components/ui/Stack';
import { StateMessage } from '../../components/ui/StateMessage';
import { useUnsentWorkQuery } from '../../hooks/useUnsentWorkQuery';
import { useAppSelector } from '../../redux/hooks';
import { selectFailedGroups, selectVisibleItems } from '../../redux/sendQueue/selectors';
import { selectDrafts } from '../../redux/sendQueue/unsentWorkSlice';

function SendQueueView() {
  const { t } = useTranslation();
  const styles = useStyles();
  const items = useAppSelector(selectVisibleItems);
  const failedGroups = useAppSelector(selectFailedGroups);
  const drafts = useAppSelector(selectDrafts);
  const groupedItems = failedGroups.flatMap(group => [group.item, ...group.linkedItems]);
  const pendingItems = items.filter(item => !groupedItems.includes(item));
  useRepeatedRejectionToast(items);

  return (
    <Screen title={t('queue.title')}>
      <ScrollBody>
        {items.length === 0 && drafts.length === 0 && (
          <StateMessage
            icon="cloud-done-outline"
            tone="success"
            title={t('queue.emptyTitle')}
            message={t('queue.emptyMessage')}
          />
        )}
        {failedGroups.length > 0 && <SectionTitle title={t('queue.needsAttention')} />}
        {failedGroups.map(({ item, linkedItems }) => (
          <ItemCard key={item.id} item={item} hasFailed>
            <FailureDetails item={item} />
            <ItemActions item={item} />
            {linkedItems.length > 0 && <LinkedItems items={linkedItems} />}
          </ItemCard>
        ))}
        {pendingItems.length > 0 && <SectionTitle title={t('queue.pending')} />}
        {pendingItems.map(item => (
          <ItemCard key={item.id} item={item}>
            <SplitRow>
              <Column gap="md" style={styles.status}>
                <ItemStatus item={item} />
              </Column>
              <ItemActions inline item={item} />
            </SplitRow>
          </ItemCard>
        ))}
        {drafts.length > 0 && <SectionTitle title={t('queue.drafts.title')} />}
        {drafts.map(draft => (
          <DraftCard key={`${draft.vehicleId}.${draft.stage}.${draft.mode}`} draft={draft} />
        ))}
      </ScrollBody>
    </Screen>
  );
}

export function SendQueueScreen() {
  const { t } = useTranslation();
  return (
    <QueryScreen
      title={t('queue.title')}
      errorTitle={t('queue.errorTitle')}
      skeleton="cards"
      query={useUnsentWorkQuery()}
    >
      {() => <SendQueueView />}
    </QueryScreen>
  );
}
