const DEVANAGARI_DIGITS = '०१२३४५६७८९';

/** Replaces the Devanagari digits that Hindi keyboards type. */
export function toAsciiDigits(text: string): string {
  return text.replace(/[०-९]/g, digit => String(DEVANAGARI_DIGITS.indexOf(digit)));
}

// A comma must separate thousands or lakhs, and three decimals are rejected: "1040,5" and "1.040" are ambiguous.
const WEIGHT_PATTERN = /^((?:\d+|\d{1,3}(?:,\d{2,3})*,\d{3})(?:\.\d{1,2})?)(?:kgs?)?$/i;

/** Reads "1040", "1,040.5" or "1040 kg". Returns null for anything else. */
export function parseWeight(text: string): number | null {
  const digits = WEIGHT_PATTERN.exec(toAsciiDigits(text).replace(/\s/g, ''))?.[1];
  return digits ? Number(digits.replaceAll(',', '')) : null;
}

export function toMegabytes(byteCount: number): number {
  return byteCount / (1024 * 1024);
}
