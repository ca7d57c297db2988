import { useTranslation } from 'react-i18next';

import { formatItemTitle } from './formatItemTitle';
import { ConfirmSheet } from '../../components/ui/ConfirmSheet';
import { useAppSelector } from '../../redux/hooks';
import { isMove, listOrphanedItems } from '../../redux/sendQueue/dependencies';
import type { QueueItem } from '../../redux/sendQueue/types';
import { selectQueueItems } from '../../redux/sendQueue/unsentWorkSlice';
import { getAttachments } from '../../redux/sendQueue/writeProperties';

interface DiscardItemSheetProps {
  item: QueueItem;
  isBusy: boolean;
  onConfirm(): void;
  onClose(): void;
}

/** Asks before discarding `item`, and names the items that depend on it. */
export function DiscardItemSheet({ item, ...sheetProps }: DiscardItemSheetProps) {
  const { t } = useTranslation();
  const orphanedItems = listOrphanedItems(useAppSelector(selectQueueItems), item);
  const titles = orphanedItems.map(orphan => formatItemTitle(orphan, t)).join(', ');
  const message = t(
    getAttachments(item.write).length > 0 ? 'queue.discard.messageWithFiles' : 'queue.discard.message',
  );
  const warning = t(isMove(item) ? 'offline.discard.dependentMoves' : 'offline.discard.dependents', {
    count: orphanedItems.length,
    titles,
  });
  return (
    <ConfirmSheet
      isDestructive
      icon="trash-outline"
      title={t('queue.discard.title')}
      message={titles ? `${message}\n\n${warning}` : message}
      confirmLabel={t('queue.discard.action')}
      {...sheetProps}
    />
  );
}
