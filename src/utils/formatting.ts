import type { LeadSubject } from '../services/generated/api';

// In Delhi, the first letter after the district number is the vehicle class and belongs to that group.
const DELHI_REGISTRATION = /^(DL)(\d{1,2}[A-Z])([A-Z]{0,2})(\d{4})$/;
const STANDARD_REGISTRATION = /^([A-Z]{2})(\d{1,2})([A-Z]{0,3})(\d{4})$/;

// A code point with its combining marks, after any Devanagari consonants that a virama (U+094D) joins to it.
// Hermes has no `Intl.Segmenter`.
const FIRST_GRAPHEME = /^(?:\p{L}\u093C?\u094D)*.\p{M}*/u;

const numberFormat = new Intl.NumberFormat('en-IN');

export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

/** Returns translation options: `count` selects the plural form, and `formattedCount` is displayed. */
export function formatCount(count: number) {
  return { count, formattedCount: formatNumber(count) };
}

/** Joins the parts that are present with a middle dot. */
export function joinDetails(...parts: (string | number | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Spaces "DL3CAB4821" into groups. Any other form is shown as it was typed. */
export function formatRegistration(registrationNumber: string): string {
  const match = DELHI_REGISTRATION.exec(registrationNumber) ?? STANDARD_REGISTRATION.exec(registrationNumber);
  return match ? match.slice(1).filter(Boolean).join(' ') : registrationNumber;
}

/**
 * Returns text such as "D L, 3 C, A B, 4 8 2 1". A screen reader would otherwise read the groups as words and
 * quantities.
 */
export function spellRegistration(registrationNumber: string): string {
  return formatRegistration(registrationNumber)
    .split(' ')
    .map(group => [...group].join(' '))
    .join(', ');
}

/** Returns text such as "Maruti 800". */
export function formatMakeAndModel({ make, model }: LeadSubject): string {
  return `${make} ${model}`.trim();
}

/** Returns text such as "Maruti 800 · 2004". */
export function formatVehicleDescription(subject: LeadSubject): string {
  return joinDetails(formatMakeAndModel(subject), subject.year);
}

export function getInitials(name: string): string {
  const initials = name
    .trim()
    .split(/\s+/)
    .map(word => FIRST_GRAPHEME.exec(word)?.[0]);
  return (initials.length > 1 ? [initials[0], initials.at(-1)] : initials).join('').toUpperCase();
}
