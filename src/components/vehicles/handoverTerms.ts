import type { TFunction } from 'i18next';

import type { Handover } from '../../services/generated/api';
import { formatMoney } from '../../utils/money';

export function formatMissingParts({ missingParts = [] }: Handover, t: TFunction): string {
  return missingParts.map(part => t(`stages.handover.parts.${part}`)).join(', ');
}

/** Returns the lines that the seller signs, and gets on the receipt. */
export function listHandoverTerms(handover: Handover, pricePaise: number | null, t: TFunction): string[] {
  return [
    [t('payments.agreedPrice'), pricePaise !== null && formatMoney(pricePaise)],
    [t('stages.handover.missingParts'), formatMissingParts(handover, t)],
    [t('stages.handover.handedOverBy'), handover.handedOverBy],
  ].flatMap(([label, value]) => (value ? [`${label}: ${value}`] : []));
}
