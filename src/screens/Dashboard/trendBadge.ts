import type { MetricBadge } from './MetricCard';
import { i18n } from '../../i18n';
import type { MetricComparison, MetricUnit } from '../../services/generated/api';
import { formatMetricValue, roundMetricValue } from '../../utils/metrics';

/** Returns the change from the previous period, or null when either period has no value. */
export function buildTrendBadge(
  { value, previousValue }: MetricComparison,
  unit: MetricUnit,
  favorableDirection: 'up' | 'down',
): MetricBadge | null {
  if (value === null || previousValue === null) {
    return null;
  }
  // Subtracting the rounded values makes the change agree with the figures shown for both periods.
  const change = roundMetricValue(value, unit) - roundMetricValue(previousValue, unit);
  if (change === 0) {
    return { label: i18n.t('dashboard.trend.unchanged'), tone: 'neutral' };
  }
  const direction = change > 0 ? 'up' : 'down';
  const amount =
    unit === 'ratio'
      ? i18n.t('dashboard.trend.points', { count: Math.abs(change) })
      : formatMetricValue(Math.abs(change), unit);
  return {
    label: amount,
    accessibleLabel: i18n.t(`dashboard.trend.${direction}`, { amount }),
    icon: `trending-${direction}`,
    tone: direction === favorableDirection ? 'success' : 'danger',
  };
}
