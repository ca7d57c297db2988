import { type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type GestureResponderEvent, Pressable, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FieldScrollView } from './FieldScrollView';
import { SheetWindow, type SheetWindowProps } from './SheetWindow';
import { Text } from './Text';
import { ToastHost } from './ToastHost';
import { TouchShield } from './TouchShield';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useHasScreenLostFocus } from '../../hooks/useHasScreenLostFocus';
import { createStylesHook, radii, sizes, spacing } from '../../theme';

const ENTRY_OFFSET = 120;
const ENTRY_DURATION_MS = 180;
const MIN_CLOSING_DRAG_DISTANCE = 64;

export interface SheetProps extends SheetWindowProps {
  title?: string;
  /** Stays above the scrolling content. */
  header?: ReactNode;
  /** Stays below the scrolling content, above the keyboard. */
  footer?: ReactNode;
  /** Takes the full height, for content whose length changes while the user types. */
  fullHeight?: boolean;
}

/**
 * Renders a bottom sheet that is open while it is mounted, and hidden while another screen covers its own.
 */
export function Sheet({ title, header, footer, fullHeight, opensShareSheet, onClose, children }: SheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const hasScreenLostFocus = useHasScreenLostFocus();
  const translateY = useSharedValue(ENTRY_OFFSET);
  const entryStyle = useAnimatedStyle(() => ({ transform: [{ translateY: translateY.get() }] }));

  useEffect(() => translateY.set(withTiming(0, { duration: ENTRY_DURATION_MS })), [translateY]);
  useAnnouncement(title);

  const dragStartY = useRef(0);
  const getDragDistance = (event: GestureResponderEvent) =>
    Math.max(0, event.nativeEvent.pageY - dragStartY.current);
  const resetPosition = () => translateY.set(withTiming(0, { duration: ENTRY_DURATION_MS }));

  function handleDragEnd(event: GestureResponderEvent): void {
    // A form with unsaved input answers `onClose` with a question, and stays open.
    resetPosition();
    if (getDragDistance(event) >= MIN_CLOSING_DRAG_DISTANCE) {
      onClose();
    }
  }

  if (hasScreenLostFocus) {
    return null;
  }
  return (
    <SheetWindow opensShareSheet={opensShareSheet} onClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={styles.backdrop}
      >
        <Pressable
          role="button"
          aria-label={t('common.close')}
          onPress={onClose}
          style={[!fullHeight && styles.fill, { minHeight: insets.top + sizes.touchTarget }]}
        />
        <Animated.View
          style={[styles.sheet, fullHeight && styles.fill, { paddingBottom: insets.bottom }, entryStyle]}
        >
          <View
            testID="sheet-drag-area"
            onStartShouldSetResponder={() => true}
            onResponderGrant={event => {
              dragStartY.current = event.nativeEvent.pageY;
            }}
            onResponderMove={event => translateY.set(getDragDistance(event))}
            onResponderRelease={handleDragEnd}
            onResponderTerminate={resetPosition}
            style={styles.dragArea}
          >
            <View style={styles.handle} />
            {title ? (
              <Text role="heading" variant="heading">
                {title}
              </Text>
            ) : null}
          </View>
          {header && <View style={[styles.section, styles.header]}>{header}</View>}
          <FieldScrollView
            alwaysBounceVertical={false}
            contentContainerStyle={[styles.section, Boolean(footer) && styles.aboveFooter]}
          >
            {children}
          </FieldScrollView>
          {footer && <View style={[styles.section, styles.footer]}>{footer}</View>}
        </Animated.View>
      </KeyboardAvoidingView>
      <TouchShield />
      <ToastHost position="top" />
    </SheetWindow>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  fill: { flex: 1 },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  dragArea: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  header: { paddingBottom: spacing.md },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    borderRadius: radii.round,
    backgroundColor: colors.inputBorder,
  },
  section: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  aboveFooter: { paddingBottom: spacing.xs },
  footer: { paddingTop: spacing.md },
}));
