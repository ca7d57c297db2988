import { createStylesHook, sizes, spacing } from '../../theme';

export const useStyles = createStylesHook(() => ({
  cover: { width: 76 },
  facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, marginVertical: -spacing.xs },
  // A long number takes a whole row, so that it is not split.
  fact: {
    paddingVertical: spacing.xs,
    minWidth: '48%',
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
  },
  shrinkingText: { flexShrink: 1 },
  // The negative margins keep the title beside the marker, inside a full touch target.
  stepHeader: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingVertical: 10,
    marginTop: -10,
    marginBottom: -spacing.sm,
  },
  address: { paddingVertical: spacing.md },
  locationButton: { alignSelf: 'flex-start', marginLeft: -spacing.sm, marginBottom: -spacing.sm },
}));
