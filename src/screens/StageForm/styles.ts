import { createStylesHook, radii, spacing } from '../../theme';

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
  // Negative margins align the buttons' labels, not their touch targets, with the content.
  mediaSources: { margin: -spacing.sm },
  discardButton: { marginHorizontal: -spacing.sm },
  checklistItemName: { flexGrow: 1, flexShrink: 1, flexBasis: 72 },
}));
