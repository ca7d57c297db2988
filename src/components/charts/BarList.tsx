import { useWindowDimensions, View } from 'react-native';

import { createStylesHook, radii, sizes, spacing, useTheme } from '../../theme';
import { GradientFill } from '../ui/GradientFill';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const BAR_HEIGHT = 10;
const CHARACTER_WIDTH = 8;

export interface Bar {
  label: string;
  value: number;
  valueText: string;
  onPress?(): void;
}

function estimateColumnWidth(texts: string[]): number {
  return (Math.max(...texts.map(text => text.length)) + 1) * CHARACTER_WIDTH;
}

/** Renders horizontal bars, scaled to the largest value. */
export function BarList({ bars }: { bars: Bar[] }) {
  const styles = useStyles();
  const { isDark } = useTheme();
  const { fontScale } = useWindowDimensions();
  const maxValue = Math.max(...bars.map(bar => bar.value));
  // Bars are comparable only if every row leaves them the same width.
  const valueWidth = estimateColumnWidth(bars.map(bar => bar.valueText)) * fontScale;
  const labelWidth = estimateColumnWidth(bars.map(bar => bar.label)) * fontScale;

  return (
    <View>
      {bars.map(({ label, value, valueText, onPress }, index) => {
        const Container = onPress ? Touchable : View;
        return (
          <Container
            key={index}
            accessible
            aria-label={`${label}: ${valueText}`}
            style={[styles.row, onPress && styles.pressableRow]}
            {...(onPress && { onPress })}
          >
            <Text
              variant="small"
              color="neutral"
              numberOfLines={2}
              style={[styles.label, { width: labelWidth }]}
            >
              {label}
            </Text>
            <View style={styles.track}>
              {value > 0 && (
                <View style={[styles.bar, { width: `${(value / maxValue) * 100}%` }]}>
                  {/* The dark gradient has too little contrast with a dark card. */}
                  {!isDark && <GradientFill />}
                </View>
              )}
            </View>
            <Text variant="smallStrong" style={[styles.value, { minWidth: valueWidth }]}>
              {valueText}
            </Text>
            {onPress && <Icon name="chevron-forward" size={14} />}
          </Container>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.xs },
  pressableRow: { minHeight: sizes.touchTarget },
  label: { maxWidth: '46%' },
  track: { flex: 1 },
  bar: {
    minWidth: BAR_HEIGHT,
    height: BAR_HEIGHT,
    borderRadius: radii.round,
    overflow: 'hidden',
    backgroundColor: colors.primary,
  },
  value: { textAlign: 'right' },
}));
