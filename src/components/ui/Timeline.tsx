import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStylesHook, spacing } from '../../theme';

export const TIMELINE_MARKER_SIZE = 28;

interface TimelineRowProps {
  marker: ReactNode;
  isLast: boolean;
  /** Draws the line to the next row in the progress colour. */
  isComplete?: boolean;
  children: ReactNode;
}

/** Renders one entry of a vertical timeline or stepper. */
export function TimelineRow({ marker, isLast, isComplete, children }: TimelineRowProps) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View style={styles.markerColumn}>
        {marker}
        {!isLast && <View style={[styles.line, isComplete && styles.completeLine]} />}
      </View>
      <View style={[styles.content, !isLast && styles.contentWithGap]}>{children}</View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: { flexDirection: 'row', gap: spacing.md },
  markerColumn: { width: TIMELINE_MARKER_SIZE, alignItems: 'center' },
  line: { flex: 1, width: 2, backgroundColor: colors.border },
  completeLine: { backgroundColor: colors.progress },
  content: { flex: 1, gap: 2, paddingTop: 2 },
  contentWithGap: { paddingBottom: spacing.lg },
}));
