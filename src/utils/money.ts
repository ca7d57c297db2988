import { z } from 'zod';

import { formatNumber } from './formatting';
import { toAsciiDigits } from './numbers';
import { withMessage } from './validation';
import { zPriceUpdate } from '../services/generated/zod.gen';

export const PAISE_PER_RUPEE = 100;

// A comma must separate thousands or lakhs, and three decimals are rejected: "185,50" and "18.500" are ambiguous.
const MONEY_PATTERN =
  /^(?:₹|rs\.?|inr)?\s*(\d+|\d{1,3}(?:,\d{2,3})*,\d{3})(?:\.(\d{0,2}))?\s*(?:\/[-=]?)?\s*(?:₹|rs\.?|rupees)?$/i;

/** Reads "18,500", "₹18500.50" or "Rs 18,500/-" as paise. Returns null for anything else. */
export function parseMoney(text: string): number | null {
  const [, rupees, paise = ''] = MONEY_PATTERN.exec(toAsciiDigits(text).trim()) ?? [];
  return rupees ? Number(rupees.replaceAll(',', '') + paise.padEnd(2, '0')) : null;
}

/** Returns text such as "18,500" or "18,500.50", as the initial text of a field. */
export function formatAmount(amountPaise: number | null): string {
  if (amountPaise === null) {
    return '';
  }
  const rupees = formatNumber(Math.floor(amountPaise / PAISE_PER_RUPEE));
  const paise = amountPaise % PAISE_PER_RUPEE;
  return paise ? `${rupees}.${String(paise).padStart(2, '0')}` : rupees;
}

/** Returns text such as "₹1,18,500" or "₹18,500.50". */
export function formatMoney(amountPaise: number): string {
  return `₹${formatAmount(amountPaise)}`;
}

/** Converts a field's text to paise, or to null when it is blank. */
export const moneySchema = z
  .string()
  .trim()
  .refine(text => text === '' || parseMoney(text) !== null, withMessage('payments.amountInvalid'))
  .transform(parseMoney)
  .refine(
    paise => zPriceUpdate.shape.agreedPricePaise.safeParse(paise).success,
    withMessage('payments.amountTooLarge'),
  );
