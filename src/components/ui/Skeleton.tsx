import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { Card, Divider } from './Card';
import { Column, Row } from './Stack';
import { createStylesHook, radii, sizes, spacing } from '../../theme';

const PULSE_DURATION_MS = 800;

/** Renders pulsing placeholder cards, shown while the first response is loading. */
export function Skeleton({ cardCount = 5 }: { cardCount?: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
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
      style={[styles.list, pulseStyle]}
    >
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index}>
          <Row gap="md">
            <View style={[styles.block, styles.avatar]} />
            <Column fill gap="md">
              <View style={[styles.block, styles.title]} />
              <View style={[styles.block, styles.subtitle]} />
            </Column>
          </Row>
          <Divider />
          <View style={[styles.block, styles.footer]} />
        </Card>
      ))}
    </Animated.View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  list: { gap: spacing.md },
  block: { height: 14, borderRadius: radii.round, backgroundColor: colors.muted },
  avatar: { width: sizes.touchTarget, height: sizes.touchTarget },
  title: { width: '70%' },
  subtitle: { width: '50%' },
  footer: { width: '40%', height: 22, borderRadius: spacing.sm },
}));
