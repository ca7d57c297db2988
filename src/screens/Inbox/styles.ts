import { createStylesHook, radii, spacing } from '../../theme';

export const useStyles = createStylesHook(({ colors }) => ({
  card: { flexDirection: 'row' },
  unreadCard: { borderColor: colors.gold },
  unreadBadge: {
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.round,
    backgroundColor: colors.gold,
  },
}));
