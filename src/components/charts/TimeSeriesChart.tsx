import { differenceInYears, isSameYear, parseISO } from 'date-fns';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';

import { TimeSeriesPlot } from './TimeSeriesPlot';
import { AXIS_SECTION_COUNT, getAxisStep } from './axis';
import {
  getPointSpacing,
  isUnfinished,
  LABEL_HEIGHT,
  PLOT_HEIGHT,
  PLOT_INSET,
  type TimeSeriesPoint,
} from './timeSeries';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import type { DateRange, MetricUnit } from '../../services/generated/api';
import { sizes, spacing } from '../../theme';
import { formatPeriod } from '../../utils/dateRanges';
import { formatDate } from '../../utils/formatDate';
import { formatNumber, joinDetails } from '../../utils/formatting';
import { formatMetricValue, roundMetricValue } from '../../utils/metrics';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface TimeSeriesChartProps {
  points: TimeSeriesPoint[];
  unit: MetricUnit;
  /** Makes the selected point's value a button. */
  onOpenPeriod?(period: DateRange): void;
}

interface SelectedValueProps {
  periodText: string;
  valueText: string;
  onPress?(): void;
}

function SelectedValue({ periodText, valueText, onPress }: SelectedValueProps) {
  const Container = onPress ? Touchable : View;
  return (
    <Container
      accessible
      aria-label={`${periodText}: ${valueText}`}
      style={styles.selectedValue}
      {...(onPress && { onPress })}
    >
      <Text variant="heading" color="primary">
        {valueText}
      </Text>
      <Text variant="small" color="neutral" style={styles.selectedPeriod}>
        {periodText}
      </Text>
      {onPress && <Icon name="chevron-forward" size={14} />}
    </Container>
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

/** Renders a line over at least two consecutive periods, and the value of the touched or else the last one. */
export function TimeSeriesChart({ points, unit, onOpenPeriod }: TimeSeriesChartProps) {
  const { t } = useTranslation();
  const dates = useDateFormatter();
  const today = dates.formatCalendarDate(dates.now);
  const [plotWidth, setPlotWidth] = useState(0);
  // A date identifies the selection, because a change of range shifts the indexes.
  const [selectedDate, setSelectedDate] = useState<string>();
  const selectedPoint = points.find(point => point.period.startDate === selectedDate) ?? points.at(-1);
  if (!selectedPoint) {
    return null;
  }
  const selectedIndex = points.indexOf(selectedPoint);
  const periodText = joinDetails(
    formatPeriod(selectedPoint.period, {
      includeYear: !isSameYear(parseISO(selectedPoint.period.endDate), parseISO(today)),
    }),
    isUnfinished(selectedPoint, today) && t('reports.chart.unfinished'),
  );
  const valueText = formatMetricValue(selectedPoint.value, unit);
  const plotPoints = points.map(point => ({
    value: point.value === null ? null : roundMetricValue(point.value, unit),
    isPartial: Boolean(point.isClipped) || isUnfinished(point, today),
  }));
  const step = getAxisStep(Math.max(...plotPoints.map(point => point.value ?? 0)));
  const ticks = Array.from(
    { length: AXIS_SECTION_COUNT + 1 },
    (_, index) => step * (AXIS_SECTION_COUNT - index),
  );

  function selectIndex(index: number): void {
    setSelectedDate(points[Math.min(Math.max(0, index), points.length - 1)]?.period.startDate);
  }

  function selectTouchedPoint({ nativeEvent }: GestureResponderEvent): void {
    selectIndex(Math.round((nativeEvent.locationX - PLOT_INSET) / getPointSpacing(plotWidth, points.length)));
  }

  return (
    <View>
      <SelectedValue
        periodText={periodText}
        valueText={valueText}
        onPress={onOpenPeriod && (() => onOpenPeriod(selectedPoint.period))}
      />
      <View style={styles.chart}>
        <View aria-hidden style={styles.valueAxis}>
          {ticks.map(tick => (
            <Text key={tick} variant="caption" color="neutral">
              {unit === 'ratio' ? formatMetricValue(tick / 100, unit) : formatNumber(tick)}
            </Text>
          ))}
        </View>
        <Column
          fill
          accessible
          // iOS derives no trait from `role="slider"`.
          accessibilityRole="adjustable"
          aria-label={t('reports.chart.label')}
          aria-valuetext={`${periodText}: ${valueText}`}
          accessibilityActions={ADJUST_ACTIONS}
          onAccessibilityAction={({ nativeEvent }) =>
            selectIndex(selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1))
          }
          onStartShouldSetResponder={() => true}
          onResponderGrant={selectTouchedPoint}
          onResponderMove={selectTouchedPoint}
          onLayout={event => setPlotWidth(event.nativeEvent.layout.width)}
          style={styles.touchArea}
        >
          <View style={styles.plot}>
            {plotWidth > 0 && (
              <TimeSeriesPlot
                points={plotPoints}
                width={plotWidth}
                maxValue={step * AXIS_SECTION_COUNT}
                selectedIndex={selectedIndex}
              />
            )}
          </View>
          <TimeAxis points={points} />
        </Column>
      </View>
    </View>
  );
}

// Half a label extends beyond each end of the plot, which centres the labels on the rules.
const styles = StyleSheet.create({
  selectedValue: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    marginTop: -spacing.md,
  },
  selectedPeriod: { flex: 1 },
  chart: { flexDirection: 'row', gap: spacing.sm },
  // `locationX` is relative to the touched view, which must therefore not be a child.
  touchArea: { pointerEvents: 'box-only' },
  valueAxis: {
    height: PLOT_HEIGHT + LABEL_HEIGHT,
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
  plot: { height: PLOT_HEIGHT + LABEL_HEIGHT, overflow: 'hidden', pointerEvents: 'none' },
  lastLabel: { textAlign: 'right' },
});
