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

/** Returns `message`, followed by a warning if `handover` has a lower price, which added evidence does not apply. */
export function appendPriceWarning(
  message: string,
  handover: Handover | null | undefined,
  t: TFunction,
): string {
  const reduction = handover?.priceReduction;
  return reduction
    ? `${message}\n\n${t('queue.evidence.priceNotApplied', { amount: formatMoney(reduction.pricePaise) })}`
    : message;
}
