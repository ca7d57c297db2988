import { z } from 'zod';

import { formatNumber } from './formatting';
import { parseWeight } from './numbers';
import { withMessage } from './validation';
import { i18n } from '../i18n';
import { zMaterialWeightInput } from '../services/generated/zod.gen';

const GRAMS_PER_KG = 1000;

export function toGrams(weightKg: number): number {
  return Math.round(weightKg * GRAMS_PER_KG);
}

/** Reads a weight in kg as integer grams. Returns null for blank or invalid text. */
export function parseGrams(text: string): number | null {
  const weightKg = parseWeight(text);
  return weightKg === null ? null : toGrams(weightKg);
}

/** Returns text such as "6,450.5": the weight in kg, as the text of a field. */
export function formatKgNumber(weightGrams: number): string {
  return formatNumber(weightGrams / GRAMS_PER_KG).replace('-', '−');
}

/** Returns text such as "6,450 kg" or "−0.45 kg". */
export function formatGrams(weightGrams: number): string {
  return i18n.t('stages.weight', { weight: formatKgNumber(weightGrams) });
}

/** Returns text such as "+2,610 kg" or "−10,800 kg". */
export function formatGramsChange(changeGrams: number): string {
  return `${changeGrams > 0 ? '+' : ''}${formatGrams(changeGrams)}`;
}

/** Converts a field's text to grams, or to null when it is blank. */
export const gramsSchema = z
  .string()
  .trim()
  .refine(text => text === '' || parseGrams(text) !== null, withMessage('stages.weightInvalid'))
  .transform(parseGrams)
  .refine(
    weightGrams => zMaterialWeightInput.shape.weightGrams.nullable().safeParse(weightGrams).success,
    withMessage('materials.form.weightTooLarge'),
  );
