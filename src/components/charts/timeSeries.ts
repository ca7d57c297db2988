import type { DateRange } from '../../services/generated/api';
import { typography } from '../../theme';

export const PLOT_HEIGHT = 110;
export const LABEL_HEIGHT = typography.caption.lineHeight;
// This inset keeps the first and last markers inside the plot.
export const PLOT_INSET = 8;

export interface TimeSeriesPoint {
  period: DateRange;
  /** The line passes over a null value, without a marker. */
  value: number | null;
  /** The date range cuts this week or month short. */
  isClipped?: boolean;
}

export function getPointSpacing(plotWidth: number, pointCount: number): number {
  return (plotWidth - 2 * PLOT_INSET) / Math.max(1, pointCount - 1);
}

/** `today` is an ISO date. */
export function isUnfinished({ period }: TimeSeriesPoint, today: string): boolean {
  return period.endDate >= today;
}
