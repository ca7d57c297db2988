import { differenceInYears, parseISO } from 'date-fns';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts';

import { AXIS_SECTION_COUNT, getAxisStep } from './axis';
import type { DateRange, MetricUnit } from '../../services/generated/api';
import { spacing, typography, useTheme } from '../../theme';
import { formatPeriod } from '../../utils/dateRanges';
import { formatDate } from '../../utils/formatDate';
import { formatNumber } from '../../utils/formatting';
import { formatMetricValue, roundMetricValue } from '../../utils/metrics';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

const PLOT_HEIGHT = 110;
const LABEL_HEIGHT = typography.caption.lineHeight;
// This inset keeps the first and last markers inside the plot.
const PLOT_INSET = 6;
const MAX_MARKER_COUNT = 16;

export interface TimeSeriesPoint {
  period: DateRange;
  /** The line passes over a null value, without a marker. */
  value: number | null;
}

interface TimeSeriesChartProps {
  points: TimeSeriesPoint[];
  unit: MetricUnit;
}

function Plot({ points, unit, width, maxValue }: TimeSeriesChartProps & { width: number; maxValue: number }) {
  const { colors } = useTheme();
  const isDense = points.filter(point => point.value !== null).length > MAX_MARKER_COUNT;
  return (
    <LineChart
      areaChart
      data={points.map(({ value }, index) => ({
        value: value === null ? undefined : roundMetricValue(value, unit),
        hideDataPoint: value === null || (isDense && index < points.length - 1),
      }))}
      width={width}
      height={PLOT_HEIGHT}
      yAxisExtraHeight={LABEL_HEIGHT / 2}
      initialSpacing={PLOT_INSET}
      spacing={(width - 2 * PLOT_INSET) / Math.max(1, points.length - 1)}
      endSpacing={0}
      maxValue={maxValue}
      noOfSections={AXIS_SECTION_COUNT}
      // An additional section extends the canvas below the axis, so that a marker at zero is not clipped.
      noOfSectionsBelowXAxis={1}
      disableScroll
      hideYAxisText
      yAxisLabelWidth={0}
      yAxisThickness={0}
      xAxisLabelsHeight={0}
      xAxisColor={colors.border}
      rulesType="solid"
      rulesColor={colors.border}
      color={colors.primary}
      thickness={2.5}
      dataPointsColor={colors.primary}
      dataPointsRadius={3.5}
      startFillColor={colors.primary}
      endFillColor={colors.primary}
      startOpacity={0.18}
      endOpacity={0.04}
    />
  );
}

/** Renders the labels of the first, middle and last points. */
function TimeAxis({ points }: Pick<TimeSeriesChartProps, 'points'>) {
  const days = points.map(point => parseISO(point.period.startDate));
  const spansYears = days.some(day => differenceInYears(day, days[0] ?? day) > 0);
  const labels = days.map(day => formatDate(day, spansYears ? 'monthYear' : 'dayMonth'));
  const lastIndex = points.length - 1;
  const middleIndex = Math.floor(lastIndex / 2);
  return (
    <Row>
      <Text variant="caption" color="neutral" style={{ flex: Math.max(1, middleIndex) }}>
        {labels[0]}
      </Text>
      {middleIndex > 0 && (
        <Text variant="caption" color="neutral">
          {labels[middleIndex]}
        </Text>
      )}
      <Text variant="caption" color="neutral" style={[styles.lastLabel, { flex: lastIndex - middleIndex }]}>
        {labels[lastIndex]}
      </Text>
    </Row>
  );
}

/** Renders a line over at least two consecutive periods. */
export function TimeSeriesChart({ points, unit }: TimeSeriesChartProps) {
  const [plotWidth, setPlotWidth] = useState(0);
  const step = getAxisStep(Math.max(...points.map(point => roundMetricValue(point.value ?? 0, unit))));
  const ticks = Array.from(
    { length: AXIS_SECTION_COUNT + 1 },
    (_, index) => step * (AXIS_SECTION_COUNT - index),
  );
  const description = points
    .slice(-MAX_MARKER_COUNT)
    .map(({ period, value }) => `${formatPeriod(period)}: ${formatMetricValue(value, unit)}`)
    .join(', ');

  return (
    <View accessible role="img" aria-label={description} style={styles.chart}>
      <View style={styles.valueAxis}>
        {ticks.map(tick => (
          <Text key={tick} variant="caption" color="neutral">
            {unit === 'ratio' ? formatMetricValue(tick / 100, unit) : formatNumber(tick)}
          </Text>
        ))}
      </View>
      <Column fill onLayout={event => setPlotWidth(event.nativeEvent.layout.width)}>
        <View style={styles.plot}>
          {plotWidth > 0 && (
            <Plot points={points} unit={unit} width={plotWidth} maxValue={step * AXIS_SECTION_COUNT} />
          )}
        </View>
        <TimeAxis points={points} />
      </Column>
    </View>
  );
}

// Half a label extends beyond each end of the plot, which centres the labels on the rules.
const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: spacing.sm },
  valueAxis: {
    height: PLOT_HEIGHT + LABEL_HEIGHT,
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
  plot: { height: PLOT_HEIGHT + LABEL_HEIGHT, overflow: 'hidden', pointerEvents: 'none' },
  lastLabel: { textAlign: 'right' },
});
