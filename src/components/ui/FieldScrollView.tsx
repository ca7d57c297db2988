import { createContext, type Ref, useImperativeHandle, useMemo, useRef } from 'react';
import { type LayoutChangeEvent, ScrollView, type ScrollViewProps, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { sizes, spacing } from '../../theme';

interface FieldScroller {
  scrollToField(field: View | null): void;
  /** The focused field is scrolled into view now, and again when the keyboard shrinks the viewport. */
  setFocusedField(field: View | null): void;
}

export const FieldScrollerContext = createContext<FieldScroller | null>(null);

export interface FieldScrollViewHandle {
  scrollToEnd(): void;
}

interface FieldScrollViewProps extends Omit<ScrollViewProps, 'onLayout' | 'onScroll'> {
  ref?: Ref<FieldScrollViewHandle>;
  /** The height that stays visible below a field. The default fits its error message. */
  marginBelowField?: number;
}

/** Renders a `ScrollView` in which fields can scroll into view, and taps work while the keyboard is open. */
export function FieldScrollView({
  ref,
  marginBelowField = sizes.control,
  contentContainerStyle,
  children,
  ...scrollViewProps
}: FieldScrollViewProps) {
  const animated = !useReducedMotion();
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const focusedFieldRef = useRef<View>(null);
  const viewportRef = useRef({ offset: 0, height: 0 });

  useImperativeHandle(ref, () => ({ scrollToEnd: () => scrollViewRef.current?.scrollToEnd({ animated }) }));

  const scroller = useMemo((): FieldScroller => {
    function scrollToField(field: View | null): void {
      if (!field || !contentRef.current || viewportRef.current.height === 0) {
        return;
      }
      field.measureLayout(contentRef.current, (_left, top, _width, height) => {
        const viewport = viewportRef.current;
        const minOffset = top + height + marginBelowField - viewport.height;
        const maxOffset = Math.max(0, top - spacing.sm);
        // `maxOffset` has priority, so that a field taller than the viewport shows its label.
        const offset = Math.min(Math.max(viewport.offset, minOffset), maxOffset);
        if (offset !== viewport.offset) {
          scrollViewRef.current?.scrollTo({ y: offset, animated });
        }
      });
    }
    return {
      scrollToField,
      setFocusedField(field) {
        focusedFieldRef.current = field;
        scrollToField(field);
      },
    };
  }, [animated, marginBelowField]);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const hasShrunk = layout.height < viewportRef.current.height;
    viewportRef.current.height = layout.height;
    if (hasShrunk) {
      scroller.scrollToField(focusedFieldRef.current);
    }
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      contentContainerStyle={styles.container}
      onLayout={handleLayout}
      onScroll={event => (viewportRef.current.offset = event.nativeEvent.contentOffset.y)}
      {...scrollViewProps}
    >
      <View ref={contentRef} collapsable={false} style={contentContainerStyle}>
        <FieldScrollerContext value={scroller}>{children}</FieldScrollerContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ container: { flexGrow: 1 } });
