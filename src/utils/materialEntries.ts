import type { TFunction } from 'i18next';

import { joinDetails } from './formatting';
import { formatGrams } from './grams';
import { i18n } from '../i18n';
import type { MaterialEntryCreate, MaterialEntryKind, MaterialWeightInput } from '../services/generated/api';

export function sumWeightGrams(weights: MaterialWeightInput[]): number {
  return weights.reduce((total, { weightGrams }) => total + weightGrams, 0);
}

/** Returns text such as "Steel and iron 6,450 kg · Tyres 780 kg". */
export function formatMaterialWeights(weights: MaterialWeightInput[]): string {
  return joinDetails(
    ...weights.map(
      ({ material, weightGrams }) => `${i18n.t(`materials.names.${material}`)} ${formatGrams(weightGrams)}`,
    ),
  );
}

export function formatEntryTitle(
  { kind, recyclerName }: Pick<MaterialEntryCreate, 'kind' | 'recyclerName'>,
  t: TFunction,
): string {
  return kind === 'shipment'
    ? t('materials.entries.sentTo', { name: recyclerName })
    : t(`materials.entries.kinds.${kind}`);
}

/** Returns the name of the only material, or text such as "5 materials". */
export function formatEntryMaterials(weights: MaterialWeightInput[], t: TFunction): string {
  return weights.length === 1 && weights[0]
    ? t(`materials.names.${weights[0].material}`)
    : t('materials.entries.materialCount', { value: weights.length });
}

export const ADJUSTMENT_KINDS = ['stock_count', 'existing_stock'] as const;

export function isAdjustment(kind: MaterialEntryKind): boolean {
  return ADJUSTMENT_KINDS.some(adjustmentKind => adjustmentKind === kind);
}
