import type { Language } from '../../src/i18n/languages';

export interface Variant {
  name: string;
  viewport: { width: number; height: number };
  insets: { top: number; bottom: number };
  colorScheme: 'light' | 'dark';
  fontScale: number;
  language: Language;
}

const DEFAULTS = { colorScheme: 'light', fontScale: 1, language: 'en' } as const;

// An iPhone with a notch, and an Android phone with gesture navigation.
const LARGE_PHONE = { ...DEFAULTS, viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } };
const SMALL_PHONE = { ...DEFAULTS, viewport: { width: 360, height: 640 }, insets: { top: 24, bottom: 24 } };

/** A change of colour scheme renders the whole app again, so this order has only one. */
export const VARIANTS: Variant[] = [
  { name: '390x844-light', ...LARGE_PHONE },
  { name: '360x640-light', ...SMALL_PHONE },
  { name: '360x640-hindi', ...SMALL_PHONE, language: 'hi' },
  { name: '360x640-font-1.3', ...SMALL_PHONE, fontScale: 1.3 },
  { name: '360x640-dark', ...SMALL_PHONE, colorScheme: 'dark' },
  { name: '390x844-dark', ...LARGE_PHONE, colorScheme: 'dark' },
];
