import { useTranslation } from 'react-i18next';

import { useSubmitWrite } from '../../hooks/useSubmitWrite';
import type { QueueItem, WriteResult } from '../../redux/sendQueue/types';
import type { QueueableWrite } from '../../redux/sendQueue/writeDefinitions';

/** Returns a function that replaces the write of the rejected `editedItem`, and queues it again. */
export function useSubmitEdit(editedItem: QueueItem): (write: QueueableWrite) => Promise<WriteResult> {
  const { t } = useTranslation();
  const submitWrite = useSubmitWrite();
  return write => submitWrite(write, t('queue.causes.deferred'), { editedItem });
}
