import { toAsciiDigits } from './numbers';

const FOREIGN_PHONE = /^(?:\+|00)(?!91)(\d+)$/;
// Ten digits, or a toll-free number, after an optional country code and trunk prefix.
const INDIAN_PHONE = /^(?:(?:\+|0{0,2})91)?0?([1-9]\d{9}|18\d{9,11})$/;

/** Returns `text` in E.164, or null if its length is impossible. A number without a country code is Indian. */
export function parsePhone(text: string): string | null {
  const compactText = toAsciiDigits(text).replace(/[^\d+]/g, '');
  const foreignDigits = FOREIGN_PHONE.exec(compactText)?.[1];
  const nationalDigits = INDIAN_PHONE.exec(compactText)?.[1];
  if (foreignDigits) {
    return `+${foreignDigits}`;
  }
  return nationalDigits ? `+91${nationalDigits}` : null;
}
