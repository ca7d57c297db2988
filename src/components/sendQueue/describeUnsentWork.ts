import type { TFunction } from 'i18next';

import { listAttachments, type UnsentWork } from '../../redux/sendQueue/unsentWork';
import { zMediaKind } from '../../services/generated/zod.gen';
import type { Attachment } from '../../services/mediaUpload';

/** Returns the numbers of items, drafts and files in `works`, or an empty string if there are none. */
export function describeUnsentWork(works: UnsentWork[], t: TFunction): string {
  const itemCount = works.flatMap(work => work.items).length;
  const draftCount = works.flatMap(work => work.drafts).length;
  return [
    itemCount > 0 && t('offline.unsentWork.itemCount', { count: itemCount }),
    draftCount > 0 && t('queue.drafts.count', { count: draftCount }),
    ...describeFileCounts(works.flatMap(listAttachments), t),
  ]
    .filter(Boolean)
    .join(', ');
}

export function describeFileCounts(attachments: Attachment[], t: TFunction): string[] {
  return zMediaKind.exclude(['pdf']).options.flatMap(kind => {
    const count = attachments.filter(attachment => attachment.kind === kind).length;
    return count > 0 ? [t(`queue.${kind}Count`, { count })] : [];
  });
}
