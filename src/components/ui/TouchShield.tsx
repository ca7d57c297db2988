import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

/** Android's `ViewConfiguration.getDoubleTapTimeout()`. */
export const DOUBLE_TAP_TIMEOUT_MS = 300;

/** Covers its parent for `DOUBLE_TAP_TIMEOUT_MS`, so that a double tap cannot press a control that has just appeared. */
export function TouchShield() {
  const [isActive, setIsActive] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsActive(false), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);

  return isActive && <View testID="touch-shield" collapsable={false} style={StyleSheet.absoluteFill} />;
}
