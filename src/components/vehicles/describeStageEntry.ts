import type { TFunction } from 'i18next';

import type { StageEvidence } from '../../services/generated/api';
import { formatNumber, joinDetails } from '../../utils/formatting';

/** Returns one line with the typed values, the answered items and the number of files of `entry`. */
export function describeStageEntry(
  {
    values: { weightKg, ...textValues },
    checklist,
    media,
  }: Pick<StageEvidence, 'values' | 'checklist' | 'media'>,
  t: TFunction,
): string {
  return joinDetails(
    weightKg && t('stages.weight', { weight: formatNumber(weightKg) }),
    ...Object.values(textValues),
    media.length > 0 && t('queue.photoCount', { count: media.length }),
    checklist
      .filter(({ answer }) => answer !== 'not_applicable')
      .map(({ item }) => t(`stages.checklist.items.${item}`))
      .join(', '),
  );
}
