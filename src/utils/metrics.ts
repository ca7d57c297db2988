import { formatNumber } from './formatting';
import { formatMoney, PAISE_PER_RUPEE } from './money';
import { i18n } from '../i18n';
import type { MetricUnit } from '../services/generated/api';

/**
 * Returns the number as it is displayed: a whole percentage for a ratio, whole rupees, otherwise at most one
 * decimal.
 */
export function roundMetricValue(value: number, unit: MetricUnit): number {
  if (unit === 'paise') {
    return Math.round(value / PAISE_PER_RUPEE);
  }
  return unit === 'ratio' ? Math.round(value * 100) : Math.round(value * 10) / 10;
}

/** Returns text such as "1,040", "75%", "640.5 kg", "₹18,500", or "—" for an empty rate or average. */
export function formatMetricValue(value: number | null, unit: MetricUnit): string {
  if (value === null) {
    return '—';
  }
  if (unit === 'paise') {
    return formatMoney(value);
  }
  const roundedValue = roundMetricValue(value, unit);
  return i18n.t(`reports.units.${unit}`, {
    value: unit === 'days' ? roundedValue.toFixed(1) : formatNumber(roundedValue),
  });
}
