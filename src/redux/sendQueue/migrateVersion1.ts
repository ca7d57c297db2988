import type { UnsentWork } from './unsentWork';
import { i18n } from '../../i18n';
import type { TaskKind } from '../../services/generated/api';

export interface Version1Record {
  version: 1;
  sendQueue: Omit<UnsentWork, 'drafts'>;
  drafts: UnsentWork['drafts'];
}

/** Translates a name that format 1 stored as "[code]" or "[code] value". */
function replaceTextCode(name: string): string {
  return name
    .replace(
      /^\[(follow_up|pickup|rebooking)_task\] (.*)$/,
      (_text, kind: Exclude<TaskKind, 'manual'>, title) => i18n.t(`tasks.storedTitles.${kind}`, { title }),
    )
    .replace(/^\[erased_task\]$/, i18n.t('records.erasure.taskTitle'))
    .replace(/^\[erased_customer\]$/, i18n.t('records.erasure.customerName'));
}

export function migrateVersion1({ sendQueue, drafts }: Version1Record): UnsentWork {
  const items = sendQueue.items.map(item => ({
    ...item,
    subject: { ...item.subject, name: replaceTextCode(item.subject.name) },
  }));
  return { ...sendQueue, items, drafts };
}
