import { View } from 'react-native';

import { type ColorName, createStylesHook, radii, spacing, useTheme } from '../../theme';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

const BAR_HEIGHT = 10;
const DOT_SIZE = 8;

interface Segment {
  color: ColorName;
  value: number;
}

/** Renders a decorative bar in which each of `segments` is as wide as its value. */
export function SegmentBar({ segments }: { segments: Segment[] }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const visibleSegments = segments.filter(({ value }) => value > 0);
  return (
    <Row aria-hidden style={[styles.bar, visibleSegments.length === 0 && styles.emptyBar]}>
      {visibleSegments.map(({ color, value }, index) => (
        <View key={index} style={[styles.segment, { flexGrow: value, backgroundColor: colors[color] }]} />
      ))}
    </Row>
  );
}

interface ShareBarProps {
  segments: (Segment & { label: string })[];
  formatValue(value: number): string;
  /** Adds the values to the legend. Screen readers always read them. */
  showsValues?: boolean;
}

/** Renders the parts of a whole as one bar, with a legend. */
export function ShareBar({ segments, formatValue, showsValues }: ShareBarProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const description = segments.map(({ label, value }) => `${label}: ${formatValue(value)}`).join(', ');
  return (
    <Column accessible aria-label={description} gap="sm">
      <SegmentBar segments={segments} />
      <Row style={styles.legend}>
        {segments.map(({ label, color, value }) => (
          <Row key={label} gap="xs">
            <View style={[styles.dot, { backgroundColor: colors[color] }]} />
            <Text variant="caption" color="neutral">
              {showsValues ? `${label} ${formatValue(value)}` : label}
            </Text>
          </Row>
        ))}
      </Row>
    </Column>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  bar: { height: BAR_HEIGHT, gap: 3, borderRadius: radii.round },
  emptyBar: { backgroundColor: colors.muted },
  segment: { minWidth: BAR_HEIGHT / 2, height: BAR_HEIGHT, borderRadius: radii.round },
  legend: { flexWrap: 'wrap', columnGap: spacing.md },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: radii.round },
}));
