import { createContext } from 'react';
import type { TextStyle } from 'react-native';

import type { Language } from '../i18n/languages';

export const typography = {
  display: { fontSize: 28, lineHeight: 36, fontWeight: '700' },
  title: { fontSize: 24, lineHeight: 32, fontWeight: '700' },
  heading: { fontSize: 20, lineHeight: 28, fontWeight: '700' },
  subheading: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
  body: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
  bodyStrong: { fontSize: 16, lineHeight: 22, fontWeight: '500' },
  small: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  smallStrong: { fontSize: 14, lineHeight: 20, fontWeight: '500' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '400' },
  captionStrong: { fontSize: 12, lineHeight: 16, fontWeight: '500' },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
type Typography = Record<TextVariant, TextStyle>;

const MAX_SHORT_NAME_LENGTH = 20;

/** Returns a smaller text variant for a longer name, which would otherwise take much of a small screen. */
export function getHeaderNameVariant(name: string): TextVariant {
  return name.length > MAX_SHORT_NAME_LENGTH ? 'subheading' : 'title';
}

// Devanagari has marks above and below its letters, which a phone clips in a shorter line.
const DEVANAGARI_LINE_HEIGHT_RATIO = 1.5;

const devanagariTypography = Object.fromEntries(
  Object.entries(typography).map(([variant, style]) => [
    variant,
    { ...style, lineHeight: style.fontSize * DEVANAGARI_LINE_HEIGHT_RATIO },
  ]),
) as Typography;

export const TYPOGRAPHY_BY_LANGUAGE: Record<Language, Typography> = {
  en: typography,
  hi: devanagariTypography,
};

export const TypographyContext = createContext<Typography>(typography);
