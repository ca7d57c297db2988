import type { TFunction } from 'i18next';

import type { TaskSummary } from '../../services/generated/api';
import { translateTextCodes } from '../../utils/translateTextCodes';

/** An automatic task is titled from its lead's current details, because its stored title can be stale. */
export function formatTaskTitle({ kind, title, subject }: TaskSummary, t: TFunction): string {
  return kind === 'manual' || !subject
    ? translateTextCodes(title)
    : t(`tasks.automaticTitles.${kind}`, { name: translateTextCodes(subject.customerName) });
}
