import type { DateRange, Figure, Grouping, Metric, ReportDefinition } from '../../services/generated/api';
import { countRangeDays } from '../../utils/dateRanges';

/** A shorter range has too few weeks to show a trend. */
const MIN_WEEKLY_RANGE_DAYS = 15;

/** A report without `groupBy` is a time series. */
const FIGURE_REPORTS: Partial<Record<Figure, { metrics: Metric[]; groupBy?: Grouping }>> = {
  leads_added: { metrics: ['leads_added'], groupBy: 'source' },
  conversion_rate: { metrics: ['conversion_rate', 'leads_converted', 'leads_lost'], groupBy: 'source' },
  days_to_certificate: { metrics: ['days_to_certificate'] },
  amount_paid: { metrics: ['amount_paid', 'price_per_kg'], groupBy: 'category' },
  weight_received: { metrics: ['weight_received', 'weight_recovered', 'steel_recovered'] },
  vehicles_closed: { metrics: ['vehicles_closed'] },
};

/** Returns the report that breaks `figure` down, or undefined for a figure of staff performance. */
export function buildFigureReport(figure: Figure, range: DateRange): ReportDefinition | undefined {
  const report = FIGURE_REPORTS[figure];
  const timeGrouping = countRangeDays(range) < MIN_WEEKLY_RANGE_DAYS ? 'day' : 'week';
  return report && { ...range, groupBy: timeGrouping, ...report };
}
