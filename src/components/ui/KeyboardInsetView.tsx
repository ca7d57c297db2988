import { useEffect, useState } from 'react';
import { Keyboard, type KeyboardEvent, Platform, View, type ViewProps } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The distance from the top of the keyboard to the bottom of the window, or 0 while it is closed. */
function useKeyboardInset(): number {
  const safeAreaInsets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const [height, setHeight] = useState(() => (Keyboard.isVisible() ? Keyboard.metrics()?.height : undefined));

  useEffect(() => {
    function animateHeight(event: KeyboardEvent, newHeight: number | undefined): void {
      if (!isMotionReduced) {
        Keyboard.scheduleLayoutAnimation(event);
      }
      setHeight(newHeight);
    }
    // Android emits no "will" events, and on iOS a view that mounts during the animation has missed one.
    const subscriptions = [
      Keyboard.addListener('keyboardWillShow', event => animateHeight(event, event.endCoordinates.height)),
      Keyboard.addListener('keyboardWillHide', event => animateHeight(event, undefined)),
      Keyboard.addListener('keyboardDidShow', event => setHeight(event.endCoordinates.height)),
      Keyboard.addListener('keyboardDidHide', () => setHeight(undefined)),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, [isMotionReduced]);

  if (height === undefined) {
    return 0;
  }
  // Android's height excludes the navigation bar.
  return Platform.OS === 'android' ? height + safeAreaInsets.bottom : height;
}

interface KeyboardInsetViewProps extends ViewProps {
  /** The height of the content's own bottom padding, which the keyboard may cover. */
  coverableHeight?: number;
}

/**
 * Keeps its content above the keyboard, and must extend to the bottom of the window. `KeyboardAvoidingView`
 * ignores a keyboard that is already open when it mounts, as when a search screen opens a form.
 */
export function KeyboardInsetView({ coverableHeight = 0, style, ...viewProps }: KeyboardInsetViewProps) {
  const paddingBottom = Math.max(0, useKeyboardInset() - coverableHeight);
  return <View style={[style, { paddingBottom }]} {...viewProps} />;
}
