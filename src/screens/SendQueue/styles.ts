import { createStylesHook, radii, spacing } from '../../theme';

export const useStyles = createStylesHook(({ colors }) => ({
  actions: { flexWrap: 'wrap' },
  // At most two buttons share a line.
  action: { flexBasis: '40%' },
  inlineActions: { margin: -spacing.sm },
  linkedItems: { padding: spacing.md, borderRadius: radii.control, backgroundColor: colors.background },
  status: { flexGrow: 1, flexShrink: 1 },
  progressTrack: { height: 6, borderRadius: radii.round, backgroundColor: colors.border, overflow: 'hidden' },
  progressFill: { flex: 1, backgroundColor: colors.progress },
}));
