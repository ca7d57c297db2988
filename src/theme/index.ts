export type { ColorName, Tone } from './colors';
export { shadows } from './shadows';
export { radii, sizes, spacing } from './spacing';
export { type TextVariant, typography } from './typography';
export { createStylesHook, useTheme } from './useTheme';
