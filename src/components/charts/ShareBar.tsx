import { View } from 'react-native';

import { type ColorName, createStylesHook, radii, spacing, useTheme } from '../../theme';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

const BAR_HEIGHT = 10;
const DOT_SIZE = 8;

interface ShareBarProps {
  segments: { label: string; color: ColorName; value: number }[];
  /** Words a value for screen readers. */
  formatValue(value: number): string;
}

/** Renders the parts of a whole as one bar, with a legend. */
export function ShareBar({ segments, formatValue }: ShareBarProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const visibleSegments = segments.filter(({ value }) => value > 0);
  const description = segments.map(({ label, value }) => `${label}: ${formatValue(value)}`).join(', ');
  return (
    <Column accessible aria-label={description} gap="sm">
      <Row style={[styles.bar, visibleSegments.length === 0 && styles.emptyBar]}>
        {visibleSegments.map(({ label, color, value }) => (
          <View key={label} style={[styles.segment, { flexGrow: value, backgroundColor: colors[color] }]} />
        ))}
      </Row>
      <Row style={styles.legend}>
        {segments.map(({ label, color }) => (
          <Row key={label} gap="xs">
            <View style={[styles.dot, { backgroundColor: colors[color] }]} />
            <Text variant="caption" color="neutral">
              {label}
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
