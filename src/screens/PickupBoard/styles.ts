import { createStylesHook, radii, sizes, spacing } from '../../theme';

export const useStyles = createStylesHook(({ colors, tints, isDark }) => ({
  dayTiles: { alignItems: 'stretch', gap: 6 },
  dayTile: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    // On the dark theme's gradient, the overlay would leave gold text too little contrast.
    backgroundColor: isDark ? tints.primary : colors.gradientOverlay,
  },
  selectedDayTile: { backgroundColor: colors.onGradient },
  slotRow: { alignItems: 'flex-start' },
  slotLabel: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget, justifyContent: 'center' },
  stop: { minHeight: sizes.touchTarget, justifyContent: 'center', gap: 2 },
  freeSlot: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radii.tile,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.inputBorder,
  },
  vehicleRow: { gap: spacing.xs, paddingVertical: spacing.md },
}));
