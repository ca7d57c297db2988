import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { PageSize } from './types';
import { useZoom } from './useZoom';

/** A swipe counts as if it continued at its release velocity for this long. */
const SWIPE_PROJECTION_SECONDS = 0.3;

interface ZoomablePagerProps {
  /** Keyed elements of `pageSize`. */
  pages: ReactNode[];
  pageSize: PageSize;
  activeIndex: number;
  onIndexChange(index: number): void;
}

/**
 * Renders pages with swipe and pinch gestures. The published zoom libraries pass dependency arrays to
 * Reanimated, which warns about them on a phone.
 */
export function ZoomablePager({ pages, pageSize, activeIndex, onIndexChange }: ZoomablePagerProps) {
  const { pinch, pan, doubleTap, isZoomed, zoomStyle } = useZoom(pageSize, activeIndex);
  const { width } = pageSize;
  const minIndex = Math.max(activeIndex - 1, 0);
  const maxIndex = Math.min(activeIndex + 1, pages.length - 1);
  const fractionalIndex = useSharedValue(activeIndex);
  const rowStyle = useAnimatedStyle(() => ({ transform: [{ translateX: -fractionalIndex.get() * width }] }));
  useEffect(() => fractionalIndex.set(withTiming(activeIndex)), [activeIndex, fractionalIndex]);

  const swipe = Gesture.Pan()
    .withTestId('swipe')
    .maxPointers(1)
    .onChange(({ changeX }) => {
      if (!isZoomed()) {
        fractionalIndex.set(clamp(fractionalIndex.get() - changeX / width, minIndex, maxIndex));
      }
    })
    .onEnd(({ velocityX }, isCompleted) => {
      const projectedIndex = fractionalIndex.get() - (velocityX * SWIPE_PROJECTION_SECONDS) / width;
      const targetIndex =
        isCompleted && !isZoomed() ? clamp(Math.round(projectedIndex), minIndex, maxIndex) : activeIndex;
      fractionalIndex.set(withTiming(targetIndex));
      scheduleOnRN(onIndexChange, targetIndex);
    });

  return (
    <GestureDetector gesture={Gesture.Race(doubleTap, Gesture.Simultaneous(pinch, pan, swipe))}>
      <View collapsable={false} style={styles.viewport}>
        <Animated.View testID="zoomedContent" style={[pageSize, zoomStyle]}>
          <Animated.View style={[styles.row, { width: width * pages.length }, rowStyle]}>
            {pages}
          </Animated.View>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { position: 'absolute', inset: 0, overflow: 'hidden' },
  row: { flexDirection: 'row' },
});
