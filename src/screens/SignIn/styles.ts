import { createStylesHook, radii, sizes, spacing } from '../../theme';

export const useStyles = createStylesHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.gradientStart },
  content: { flexGrow: 1 },
  languageButtons: { position: 'absolute', top: spacing.sm, right: spacing.lg },
  languageButton: { paddingHorizontal: spacing.md },
  sheet: {
    gap: spacing.lg,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.xxl,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  forgotLink: {
    alignSelf: 'flex-end',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    marginVertical: -spacing.md,
  },
  inviteLink: { alignItems: 'center', justifyContent: 'center', minHeight: sizes.touchTarget },
}));
