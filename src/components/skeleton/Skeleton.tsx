import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { BODY_SHAPES, type SkeletonShape } from './shapes';
import { spacing } from '../../theme';

const PULSE_DURATION_MS = 800;

/** Renders pulsing placeholders, shown while the first response is loading. */
export function Skeleton({ shape }: { shape: SkeletonShape }) {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(
    () => opacity.set(withRepeat(withTiming(0.55, { duration: PULSE_DURATION_MS }), -1, true)),
    [opacity],
  );

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.skeleton, pulseStyle]}
    >
      {BODY_SHAPES[shape]}
    </Animated.View>
  );
}

const styles = StyleSheet.create({ skeleton: { gap: spacing.md } });
