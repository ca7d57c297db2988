import { createStylesHook, radii, sizes, spacing } from '../../theme';

export const useStyles = createStylesHook(({ colors, tints }) => ({
  cameraTile: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.primary,
    backgroundColor: tints.primary,
  },
  mutedCameraTile: { borderColor: colors.inputBorder, backgroundColor: colors.surface },
  slots: { alignItems: 'flex-start' },
  slotLabel: { flexShrink: 1, textAlign: 'center' },
  slotMenuButton: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    minHeight: sizes.touchTarget,
    marginBottom: -spacing.md,
  },
  signaturePad: {
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.background,
  },
  signatureHint: { position: 'absolute', left: spacing.lg, bottom: spacing.sm, pointerEvents: 'none' },
  // Negative margins align the buttons' labels, not their touch targets, with the content.
  mediaSources: { flexWrap: 'wrap', columnGap: spacing.sm, margin: -spacing.sm },
  handoverRows: { marginBottom: -spacing.md },
  discardButton: { marginHorizontal: -spacing.sm },
  checklistItemName: { flexGrow: 1, flexShrink: 1, flexBasis: 72 },
}));
