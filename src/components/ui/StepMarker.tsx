import { View } from 'react-native';

import { GradientFill } from './GradientFill';
import { Icon } from './Icon';
import { Text } from './Text';
import { TIMELINE_MARKER_SIZE } from './Timeline';
import { createStylesHook, radii } from '../../theme';

export type StepState = 'complete' | 'current' | 'upcoming' | 'failed';

interface StepMarkerProps {
  state: StepState;
  stepNumber: number;
  label: string;
}

export function StepMarker({ state, stepNumber, label }: StepMarkerProps) {
  const styles = useStyles();
  return (
    <View accessible aria-label={label} style={[styles.marker, styles[state]]}>
      {state === 'current' && <GradientFill />}
      {state === 'complete' && <Icon name="checkmark" size={18} color="onGradient" />}
      {state === 'failed' && <Icon name="close" size={18} color="danger" />}
      {(state === 'current' || state === 'upcoming') && (
        <Text
          variant="captionStrong"
          color={state === 'current' ? 'onGradient' : 'neutral'}
          allowFontScaling={false}
        >
          {stepNumber}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, tints }) => ({
  marker: {
    width: TIMELINE_MARKER_SIZE,
    height: TIMELINE_MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    overflow: 'hidden',
  },
  complete: { backgroundColor: colors.progress },
  current: { backgroundColor: colors.gradientStart },
  upcoming: { backgroundColor: colors.muted },
  failed: { backgroundColor: tints.danger },
}));
