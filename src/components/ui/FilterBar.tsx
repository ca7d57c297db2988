import { type ReactNode, useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { Chip, type ChipGroupProps } from './ChipGroup';
import { sizes, spacing } from '../../theme';

interface FilterBarProps<Value> extends Omit<ChipGroupProps<Value>, 'layout'> {
  /** Shown before the options. */
  leading?: ReactNode;
}

/** Renders one scrolling row of chips that keeps the selected chip in view. */
export function FilterBar<Value>({ label, options, value, onChange, leading }: FilterBarProps<Value>) {
  const animated = !useReducedMotion();
  const scrollViewRef = useRef<ScrollView>(null);
  const [chipOffsets, setChipOffsets] = useState<Record<string, number>>({});
  // The first option is in view together with `leading`.
  const selectedOffset = value === options[0]?.value ? 0 : (chipOffsets[String(value)] ?? 0);

  useEffect(() => {
    scrollViewRef.current?.scrollTo({ x: Math.max(0, selectedOffset - 2 * sizes.touchTarget), animated });
  }, [animated, selectedOffset]);

  return (
    <View role="radiogroup" aria-label={label}>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {leading}
        {options.map(option => (
          <Chip
            key={String(option.value)}
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
            onLayout={({ nativeEvent: { layout } }) =>
              setChipOffsets(offsets => ({ ...offsets, [String(option.value)]: layout.x }))
            }
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
});
