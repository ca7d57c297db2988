import { createStylesHook, radii } from '../../theme';

export const useStyles = createStylesHook(({ colors }) => ({
  actions: { flexWrap: 'wrap' },
  progressTrack: { height: 6, borderRadius: radii.round, backgroundColor: colors.border, overflow: 'hidden' },
  progressFill: { flex: 1, backgroundColor: colors.progress },
}));
