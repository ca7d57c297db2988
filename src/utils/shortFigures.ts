import type { TFunction } from 'i18next';

import { formatNumber } from './formatting';
import { formatMoney, PAISE_PER_RUPEE } from './money';

const KG_PER_TONNE = 1000;
const RUPEES_PER_LAKH = 100_000;
const LAKHS_PER_CRORE = 100;

function roundToTenth(value: number): number {
  return Math.round(value * 10) / 10;
}

/** Returns text such as "640 kg" or "4.2 t". */
export function formatShortWeight(weightKg: number, t: TFunction): string {
  return Math.round(weightKg) < KG_PER_TONNE
    ? t('stages.weight', { weight: Math.round(weightKg) })
    : t('home.today.tonnes', { weight: formatNumber(roundToTenth(weightKg / KG_PER_TONNE)) });
}

/** Returns text such as "₹18,500", "₹1.8 L" or "₹1.2 Cr". */
export function formatShortMoney(amountPaise: number, t: TFunction): string {
  const rupees = Math.round(amountPaise / PAISE_PER_RUPEE);
  const lakhs = roundToTenth(rupees / RUPEES_PER_LAKH);
  if (rupees < RUPEES_PER_LAKH) {
    return formatMoney(rupees * PAISE_PER_RUPEE);
  }
  return lakhs < LAKHS_PER_CRORE
    ? t('home.today.lakhs', { amount: lakhs })
    : t('home.today.crores', { amount: roundToTenth(lakhs / LAKHS_PER_CRORE) });
}
