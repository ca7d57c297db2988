import { createStylesHook, radii, spacing } from '../../theme';

export const useStyles = createStylesHook(({ colors }) => ({
  identity: { paddingTop: spacing.sm, paddingHorizontal: spacing.xs },
  avatar: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.gold,
  },
}));
