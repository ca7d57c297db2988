import type { MetricBadge } from './MetricCard';
import { i18n } from '../../i18n';
import type { MetricComparison, MetricUnit } from '../../services/generated/api';
import type { Tone } from '../../theme';
import { formatMetricValue, roundMetricValue } from '../../utils/metrics';

function buildChangeBadge(change: number, amount: string, tones: Record<'up' | 'down', Tone>): MetricBadge {
  if (change === 0) {
    return { label: i18n.t('dashboard.trend.unchanged'), tone: 'neutral' };
  }
  const direction = change > 0 ? 'up' : 'down';
  return {
    label: amount,
    accessibleLabel: i18n.t(`dashboard.trend.${direction}`, { amount }),
    icon: `trending-${direction}`,
    tone: tones[direction],
  };
}

/** Returns the change of a total as a percentage, or null if the previous period has none. */
export function buildVolumeBadge({ value, previousValue }: MetricComparison): MetricBadge | null {
  if (value === null || !previousValue) {
    return null;
  }
  const change = value / previousValue - 1;
  // The total of an unfinished period is still growing, so neither direction is judged.
  return buildChangeBadge(roundMetricValue(change, 'ratio'), formatMetricValue(Math.abs(change), 'ratio'), {
    up: 'info',
    down: 'neutral',
  });
}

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
  const amount =
    unit === 'ratio'
      ? i18n.t('dashboard.trend.points', { count: Math.abs(change) })
      : formatMetricValue(Math.abs(change), unit);
  return buildChangeBadge(change, amount, { up: 'danger', down: 'danger', [favorableDirection]: 'success' });
}
