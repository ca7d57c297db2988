import { useEffect, useLayoutEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, {
  type ToastConfig,
  type ToastPosition,
  type ToastShowParams,
} from 'react-native-toast-message';

import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import { useFooterHeight } from './footerHeight';
import { registerToastHost, type ToastAction } from './toastRouting';
import { radii, shadows, sizes, spacing, type Tone, useTheme } from '../../theme';

/** Clears the tab bar, and a footer with one row of buttons. */
const BOTTOM_OFFSET = sizes.control + 3 * spacing.md;
// The card fades in instead of sliding, so that its button never moves under a finger.
const NO_ANIMATION = { type: 'timing', duration: 0 } as const;
const FADE_DURATION_MS = 150;

interface ToastCardProps {
  tone: Tone;
  icon: IconName;
  text?: string;
  action?: ToastAction;
}

function ToastCard({ tone, icon, text, action }: ToastCardProps) {
  const { colors, tints } = useTheme();
  const toneStyle = { borderColor: colors[tone], backgroundColor: tints[tone] };
  const opacity = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => opacity.set(withTiming(1, { duration: FADE_DURATION_MS })), [opacity]);

  return (
    <Animated.View style={[styles.card, toneStyle, action && styles.cardWithAction, fadeStyle]}>
      <Row accessible role="alert" gap="md" style={styles.message}>
        {!action && <Icon name={icon} color={tone} size={24} />}
        <Text variant="smallStrong" style={styles.text}>
          {text}
        </Text>
      </Row>
      {action && (
        <Button
          compact
          label={action.label}
          onPress={() => {
            Toast.hide();
            action.onPress();
          }}
          style={styles.action}
        />
      )}
    </Animated.View>
  );
}

// A hidden toast renders nothing, so that screen readers cannot reach it.
const toastConfig: ToastConfig = {
  success: ({ isVisible, text1, props }) =>
    isVisible && <ToastCard tone="success" icon="checkmark-circle" text={text1} action={props.action} />,
  info: ({ isVisible, text1, props }) =>
    isVisible && <ToastCard tone="info" icon="information-circle" text={text1} action={props.action} />,
  error: ({ isVisible, text1, props }) =>
    isVisible && <ToastCard tone="danger" icon="alert-circle" text={text1} action={props.action} />,
};

/** Displays toasts. A sheet covers the root's host, so each sheet renders its own, above its content. */
export function ToastHost({ position }: { position: ToastPosition }) {
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
  const extraFooterHeight = Math.max(useFooterHeight() - sizes.control, 0);
  const bottom = Math.max(insets.bottom, keyboardHeight) + extraFooterHeight;
  const [params, setParams] = useState<ToastShowParams>();

  useLayoutEffect(() => registerToastHost(setParams), []);

  // `Toast.show` uses the `Toast` that rendered last, which after a change of `params` is this one.
  useLayoutEffect(() => {
    if (params) {
      Toast.show(params);
    }
  }, [params]);

  // The library's own keyboard avoidance works only on iOS.
  return (
    <View style={[styles.host, { top: insets.top, bottom }]}>
      <Toast
        config={toastConfig}
        position={position}
        topOffset={spacing.md}
        bottomOffset={BOTTOM_OFFSET}
        avoidKeyboard={false}
        animationConfig={NO_ANIMATION}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  host: { position: 'absolute', left: 0, right: 0, pointerEvents: 'box-none' },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    pointerEvents: 'box-none',
    marginHorizontal: spacing.lg,
    padding: spacing.md,
    paddingRight: spacing.lg,
    borderRadius: radii.header,
    borderWidth: 1,
    boxShadow: shadows.floating,
  },
  cardWithAction: {
    // The button takes touches, so the card leaves the "+" button uncovered.
    marginRight: sizes.floatingButton + spacing.xl,
    paddingVertical: spacing.xs,
    paddingRight: spacing.xs,
  },
  message: { flexShrink: 1, pointerEvents: 'none' },
  text: { flexShrink: 1 },
  action: { paddingHorizontal: spacing.lg, borderRadius: radii.card },
});
