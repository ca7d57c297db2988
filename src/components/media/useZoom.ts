import { useEffect } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import type { PageSize } from './types';

const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 3;
const DOUBLE_TAP_ZOOM_DURATION_MS = 150;

/** `x` and `y` are the translation of the page's centre. */
type Transform = { scale: number; x: number; y: number };

const IDENTITY_TRANSFORM: Transform = { scale: 1, x: 0, y: 0 };

/** Limits the translation, so that the scaled page still covers the viewport. */
function clampTranslation({ scale, x, y }: Transform, { width, height }: PageSize): Transform {
  'worklet';
  const maxX = (width * (scale - 1)) / 2;
  const maxY = (height * (scale - 1)) / 2;
  return { scale, x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) };
}

/** Returns the gestures and style that zoom one page. The zoom resets when `pageIndex` changes. */
export function useZoom(pageSize: PageSize, pageIndex: number) {
  const transform = useSharedValue(IDENTITY_TRANSFORM);
  useEffect(() => transform.set(IDENTITY_TRANSFORM), [pageIndex, transform]);

  /** Returns the transform at `scale` that keeps the content under the focal point stationary. */
  function getScaledTransform(scale: number, focalX: number, focalY: number): Transform {
    'worklet';
    const { x, y, scale: currentScale } = transform.get();
    const growth = scale / currentScale - 1;
    return clampTranslation(
      {
        scale,
        x: x + (x + pageSize.width / 2 - focalX) * growth,
        y: y + (y + pageSize.height / 2 - focalY) * growth,
      },
      pageSize,
    );
  }

  function isZoomed(): boolean {
    'worklet';
    return transform.get().scale > 1;
  }

  const pinch = Gesture.Pinch()
    .withTestId('pinch')
    .onChange(({ scaleChange, focalX, focalY }) => {
      const scale = clamp(transform.get().scale * scaleChange, 1, MAX_SCALE);
      transform.set(getScaledTransform(scale, focalX, focalY));
    });

  const pan = Gesture.Pan()
    .withTestId('pan')
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = transform.get();
      transform.set(clampTranslation({ scale, x: x + changeX, y: y + changeY }, pageSize));
    });

  const doubleTap = Gesture.Tap()
    .withTestId('doubleTap')
    .numberOfTaps(2)
    .onStart(({ x, y }) => {
      const targetTransform = isZoomed() ? IDENTITY_TRANSFORM : getScaledTransform(DOUBLE_TAP_SCALE, x, y);
      transform.set(withTiming(targetTransform, { duration: DOUBLE_TAP_ZOOM_DURATION_MS }));
    });

  const zoomStyle = useAnimatedStyle(() => {
    const { scale, x, y } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return { pinch, pan, doubleTap, isZoomed, zoomStyle };
}
