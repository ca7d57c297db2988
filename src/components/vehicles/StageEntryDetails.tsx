import { useTranslation } from 'react-i18next';

import { type DisplayedHandover, HandoverDetails } from './HandoverDetails';
import { LabelledValue } from './LabelledValue';
import type { StageEvidence } from '../../services/generated/api';
import { zChecklistAnswer, zStageField } from '../../services/generated/zod.gen';
import { formatNumber } from '../../utils/formatting';
import { MediaGrid } from '../media/MediaGrid';
import type { MediaItem } from '../media/types';
import { Text } from '../ui/Text';

export const EVIDENCE_COLUMN_COUNT = 5;

interface StageEntryDetailsProps {
  entry: Pick<StageEvidence, 'values' | 'checklist' | 'note'> & {
    media: MediaItem[];
    handover?: DisplayedHandover | null;
  };
}

/** Renders the values, checklist answers, handover, note and media recorded for a stage. */
export function StageEntryDetails({
  entry: { values, checklist, handover, note, media },
}: StageEntryDetailsProps) {
  const { t } = useTranslation();
  return (
    <>
      {values.weightKg ? (
        <LabelledValue
          label={t('stages.weightLabel')}
          value={t('stages.weight', { weight: formatNumber(values.weightKg) })}
        />
      ) : null}
      {zStageField.exclude(['weightKg']).options.map(field => (
        <LabelledValue key={field} label={t(`stages.fields.${field}`)} value={values[field]} />
      ))}
      {zChecklistAnswer.options.map(answer => (
        <LabelledValue
          key={answer}
          label={t(`stages.checklist.answers.${answer}`)}
          value={checklist
            .filter(entry => entry.answer === answer)
            .map(entry => t(`stages.checklist.items.${entry.item}`))
            .join(', ')}
        />
      ))}
      {handover && <HandoverDetails handover={handover} />}
      {note ? <Text variant="small">{note}</Text> : null}
      {media.length > 0 && <MediaGrid items={media} columnCount={EVIDENCE_COLUMN_COUNT} />}
    </>
  );
}
