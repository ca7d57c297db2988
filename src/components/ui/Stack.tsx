import type { Ref } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing } from '../../theme';

interface StackProps extends ViewProps {
  ref?: Ref<View>;
  gap?: keyof typeof spacing;
  /** Takes the remaining space in its parent. */
  fill?: boolean;
}

export function Column({ gap, fill, style, ...viewProps }: StackProps) {
  return <View style={[gap && { gap: spacing[gap] }, fill && styles.fill, style]} {...viewProps} />;
}

export function Row({ style, ...stackProps }: StackProps) {
  return <Column style={[styles.row, style]} {...stackProps} />;
}

/** Puts its children at opposite ends, and wraps when large text leaves no room for both. */
export function SplitRow({ style, ...viewProps }: ViewProps) {
  return <View style={[styles.row, styles.split, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  split: { justifyContent: 'space-between', flexWrap: 'wrap', columnGap: spacing.sm, rowGap: spacing.xs },
});
