import { useTranslation } from 'react-i18next';

import { LabelledValue } from './LabelledValue';
import { SignatureView } from './SignatureView';
import { formatMissingParts } from './handoverTerms';
import type { Handover, HandoverDetail } from '../../services/generated/api';
import { joinDetails } from '../../utils/formatting';

/** A handover on this phone, or one from the server. */
export type DisplayedHandover = Handover & Partial<HandoverDetail>;

export function HandoverDetails({ handover }: { handover: DisplayedHandover }) {
  const { t } = useTranslation();
  return (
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
  );
}
