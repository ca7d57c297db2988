import { toAsciiDigits } from './numbers';

const INDIA = 'IN';
const INTERNATIONAL_PHONE = /^\+(\d+)$/;
const FOREIGN_PHONE = /^(?:\+|00)(?!91)(\d+)$/;
// Ten digits, or a service number, after an optional country code and trunk prefix.
const INDIAN_PHONE = /^(?:(?:\+|0{0,2})91)?0?([1-9]\d{9}|00\d{9,11}|18\d{6,11})$/;
// The server also reads extensions, such as ",12", and the digits of other scripts.
const PLAIN_PHONE = /^\+?[\d ()-]+$/;
const SUBSCRIBER_DIGIT_COUNT = 10;

/** Returns `text` in E.164, or null if only the server can tell. It knows no national format but India's. */
export function parsePhone(text: string, region: string | undefined): string | null {
  const compactText = toAsciiDigits(text).replace(/[^\d+]/g, '');
  const digits = (region === INDIA ? FOREIGN_PHONE : INTERNATIONAL_PHONE).exec(compactText)?.[1];
  if (digits) {
    return `+${digits}`;
  }
  const nationalDigits = region === INDIA && INDIAN_PHONE.exec(compactText)?.[1];
  return nationalDigits ? `+91${nationalDigits}` : null;
}

/** Returns true only if the server is certain to reject `text` for the length of its national number. */
export function hasImpossibleLength(text: string, region: string | undefined): boolean {
  return region === INDIA && PLAIN_PHONE.test(toAsciiDigits(text)) && parsePhone(text, region) === null;
}

/** Returns whether `phone` is the number that `text` spells, with or without its country code or trunk prefix. */
export function matchesPhone(phone: string | null | undefined, text: string): boolean {
  const getDigits = (value: string) => toAsciiDigits(value).replace(/\D/g, '');
  const suffix = getDigits(text).slice(-SUBSCRIBER_DIGIT_COUNT);
  return (
    suffix.length === SUBSCRIBER_DIGIT_COUNT && getDigits(phone ?? '').endsWith(suffix.replace(/^0/, ''))
  );
}
