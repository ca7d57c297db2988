import { isFirstDayOfMonth, isLastDayOfMonth, parseISO } from 'date-fns';
import { daysInWeek } from 'date-fns/constants';
import { useTranslation } from 'react-i18next';

import { formatGroupLabel } from './groupLabels';
import { BarList } from '../../components/charts/BarList';
import { TimeSeriesChart } from '../../components/charts/TimeSeriesChart';
import type { TimeSeriesPoint } from '../../components/charts/timeSeries';
import { IconLabel } from '../../components/ui/IconLabel';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import type { DateRange, Grouping, ReportColumn, ReportGroup } from '../../services/generated/api';
import { countRangeDays } from '../../utils/dateRanges';
import { formatMetricValue } from '../../utils/metrics';

interface ReportChartProps {
  groups: ReportGroup[];
  column: ReportColumn;
  groupBy: Grouping;
}

function isPeriodClipped(period: DateRange, groupBy: Grouping): boolean {
  if (groupBy === 'month') {
    return !isFirstDayOfMonth(parseISO(period.startDate)) || !isLastDayOfMonth(parseISO(period.endDate));
  }
  return groupBy === 'week' && countRangeDays(period) < daysInWeek;
}

/**
 * Returns the chart's points. Omits null values at both ends, and the zeros of future periods, which would
 * look like a decline.
 */
function listPoints({ groups, column, groupBy }: ReportChartProps, today: Date): TimeSeriesPoint[] {
  const points = groups.flatMap(({ period }, index) =>
    period
      ? { period, value: column.values[index] ?? null, isClipped: isPeriodClipped(period, groupBy) }
      : [],
  );
  const hasValue = points.map(
    ({ period, value }) => value !== null && (value > 0 || parseISO(period.startDate) <= today),
  );
  return points.slice(hasValue.indexOf(true), hasValue.lastIndexOf(true) + 1);
}

export function ReportChart({ groups, column, groupBy }: ReportChartProps) {
  const { t } = useTranslation();
  const dates = useDateFormatter();
  const points = listPoints({ groups, column, groupBy }, dates.toWallClock(dates.now));
  if (points.length > 1) {
    return <TimeSeriesChart points={points} unit={column.unit} />;
  }
  // A single period cannot form a line.
  const isTimeSeries = groups.some(group => group.period);
  const rows = isTimeSeries
    ? points
    : groups.map((group, index) => ({ ...group, value: column.values[index] ?? null }));
  if (rows.length === 0) {
    return <IconLabel icon="information-circle-outline" label={t('reports.result.emptyTitle')} />;
  }
  return (
    <BarList
      bars={rows.map(row => ({
        label: formatGroupLabel(row),
        value: row.value ?? 0,
        valueText: formatMetricValue(row.value, column.unit),
      }))}
    />
  );
}
