import { type Ref, useContext, useImperativeHandle, useRef } from 'react';
import { Keyboard, type View } from 'react-native';

import { usePlatform } from '../../platform/PlatformContext';
import { FieldScrollerContext } from '../ui/FieldScrollView';

/** Takes `field.ref` of `useController`. react-hook-form calls `focus` on the first invalid field. */
export type FocusRef = Ref<{ focus(): void }>;

/** Implements `focus` for a field without a text input: it scrolls into view, and its error is read out. */
export function useErrorFocus(focusRef: FocusRef | undefined) {
  const { screenReader } = usePlatform();
  const scroller = useContext(FieldScrollerContext);
  const containerRef = useRef<View>(null);
  const errorRef = useRef<View>(null);

  useImperativeHandle(focusRef, () => ({
    focus() {
      Keyboard.dismiss();
      scroller?.scrollToField(containerRef.current);
      if (errorRef.current) {
        screenReader.focusView(errorRef.current);
      }
    },
  }));

  return { containerRef, errorRef };
}
