import { useTranslation } from 'react-i18next';

import { LabelledValue } from './LabelledValue';
import { SignatureView } from './SignatureView';
import { formatMissingParts } from './handoverTerms';
import type { Handover, HandoverDetail, StageEvidence } from '../../services/generated/api';
import { zChecklistAnswer, zStageField } from '../../services/generated/zod.gen';
import { formatNumber, joinDetails } from '../../utils/formatting';
import { MediaGrid } from '../media/MediaGrid';
import type { MediaItem } from '../media/types';
import { Text } from '../ui/Text';

export const EVIDENCE_COLUMN_COUNT = 5;

interface StageEntryDetailsProps {
  entry: Pick<StageEvidence, 'values' | 'checklist' | 'note'> & {
    media: MediaItem[];
    handover?: (Handover & Partial<HandoverDetail>) | null;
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
      {handover && (
        <>
          <LabelledValue label={t('stages.handover.missingParts')} value={formatMissingParts(handover, t)} />
          <LabelledValue
            label={t('stages.handover.handedOverBy')}
            value={joinDetails(
              handover.handedOverBy,
              (handover.isSigned || handover.signature) && t('stages.handover.signed'),
            )}
          />
          {handover.signature ? <SignatureView signature={handover.signature} /> : null}
        </>
      )}
      {note ? <Text variant="small">{note}</Text> : null}
      {media.length > 0 && <MediaGrid items={media} columnCount={EVIDENCE_COLUMN_COUNT} />}
    </>
  );
}
