import { TIMELINE_MARKER_SIZE } from '../../components/ui/Timeline';
import { createStylesHook, radii, spacing } from '../../theme';

export const useStyles = createStylesHook(({ colors }) => ({
  marker: {
    width: TIMELINE_MARKER_SIZE,
    height: TIMELINE_MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.muted,
    overflow: 'hidden',
  },
  completeMarker: { backgroundColor: colors.progress },
  address: { paddingVertical: spacing.md },
  locationButton: { alignSelf: 'flex-start', marginLeft: -spacing.sm, marginBottom: -spacing.sm },
}));
