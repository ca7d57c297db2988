import { View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts';

import { AXIS_SECTION_COUNT } from './axis';
import { getPointSpacing, LABEL_HEIGHT, PLOT_HEIGHT, PLOT_INSET } from './timeSeries';
import { createStylesHook, radii, useTheme } from '../../theme';

const MAX_MARKER_COUNT = 16;
const MARKER_SIZE = 7;
const SELECTED_MARKER_SIZE = 12;

export interface PlotPoint {
  value: number | null;
  /** The value covers less time than its neighbours, so its line is dashed and its marker hollow. */
  isPartial: boolean;
}

interface PlotProps {
  points: PlotPoint[];
  width: number;
  maxValue: number;
}

function Lines({ points, width, maxValue }: PlotProps) {
  const { colors } = useTheme();
  const data = points.map(({ value }) => ({ value: value ?? undefined }));
  const partialFlags = points.map(point => point.isPartial);
  return (
    // The solid second line covers the dashed first one between the complete periods.
    <LineChart
      areaChart1
      data={data}
      strokeDashArray1={[3, 5]}
      thickness1={2}
      data2={partialFlags.includes(false) ? data : []}
      startIndex2={Math.max(0, partialFlags.indexOf(false))}
      endIndex2={partialFlags.lastIndexOf(false)}
      thickness2={2.5}
      hideDataPoints
      width={width}
      height={PLOT_HEIGHT}
      yAxisExtraHeight={LABEL_HEIGHT / 2}
      initialSpacing={PLOT_INSET}
      spacing={getPointSpacing(width, points.length)}
      endSpacing={0}
      maxValue={maxValue}
      noOfSections={AXIS_SECTION_COUNT}
      // An additional section extends the canvas below the axis, so that a line at zero is not clipped.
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
      startFillColor={colors.primary}
      endFillColor={colors.primary}
      startOpacity={0.18}
      endOpacity={0.04}
    />
  );
}

export function TimeSeriesPlot({ selectedIndex, ...plotProps }: PlotProps & { selectedIndex: number }) {
  const styles = useStyles();
  const { points, width, maxValue } = plotProps;
  const isDense = points.filter(point => point.value !== null).length > MAX_MARKER_COUNT;
  const getX = (index: number) => PLOT_INSET + index * getPointSpacing(width, points.length);
  const getY = (value: number) => LABEL_HEIGHT / 2 + PLOT_HEIGHT * (1 - value / maxValue);
  return (
    <>
      <View style={[styles.cursor, { left: getX(selectedIndex) }]} />
      <Lines {...plotProps} />
      {points.map(({ value, isPartial }, index) => {
        if (value === null || (isDense && index !== selectedIndex)) {
          return null;
        }
        const size = index === selectedIndex ? SELECTED_MARKER_SIZE : MARKER_SIZE;
        const frame = {
          left: getX(index) - size / 2,
          top: getY(value) - size / 2,
          width: size,
          height: size,
        };
        return <View key={index} style={[styles.marker, isPartial && styles.hollowMarker, frame]} />;
      })}
    </>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  cursor: {
    position: 'absolute',
    top: LABEL_HEIGHT / 2,
    width: 1,
    height: PLOT_HEIGHT,
    backgroundColor: colors.inputBorder,
  },
  marker: {
    position: 'absolute',
    borderRadius: radii.round,
    borderWidth: 2,
    borderColor: colors.primary,
    backgroundColor: colors.primary,
  },
  hollowMarker: { backgroundColor: colors.surface },
}));
