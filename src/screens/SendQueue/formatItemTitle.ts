import type { TFunction } from 'i18next';

import type { QueueItem } from '../../redux/sendQueue/types';
import { getWriteStage } from '../../redux/sendQueue/writeProperties';

export function formatItemTitle({ write }: QueueItem, t: TFunction): string {
  const stage = 'attachments' in write ? t(`stages.names.${getWriteStage(write)}`) : '';
  return t(`queue.writes.${write.type}`, { stage });
}
