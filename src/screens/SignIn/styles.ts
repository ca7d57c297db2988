import { createStylesHook, radii, spacing } from '../../theme';

export const useStyles = createStylesHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.gradientStart },
  content: { flexGrow: 1 },
  sheet: {
    gap: spacing.lg,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.xxl,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
}));
