import { useLayoutEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastShowParams } from 'react-native-toast-message';

import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import { registerToastHost, type ToastAction } from './toastRouting';
import { radii, shadows, sizes, spacing, type Tone, useTheme } from '../../theme';

/** Below the header's title row, which holds Back and the screen's actions. */
const TOP_OFFSET = spacing.md + sizes.touchTarget + spacing.xs;
const NO_ANIMATION = { type: 'timing', duration: 0 } as const;

interface ToastCardProps {
  tone: Tone;
  icon: IconName;
  text?: string;
  action?: ToastAction;
}

function ToastCard({ tone, icon, text, action }: ToastCardProps) {
  const { colors, tints } = useTheme();
  const toneStyle = { borderColor: colors[tone], backgroundColor: tints[tone] };
  return (
    <Row gap="md" style={[styles.card, toneStyle, action && styles.cardWithAction]}>
      <Row accessible role="alert" gap="md" style={styles.message}>
        <Icon name={icon} color={tone} size={24} />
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
    </Row>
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

/** Displays toasts. A sheet covers the root's host, so each sheet renders its own. */
export function ToastHost() {
  const [params, setParams] = useState<ToastShowParams>();

  useLayoutEffect(() => registerToastHost(setParams), []);

  // `Toast.show` uses the `Toast` that rendered last, which after a change of `params` is this one.
  useLayoutEffect(() => {
    if (params) {
      Toast.show(params);
    }
  }, [params]);

  return (
    <Toast
      config={toastConfig}
      topOffset={useSafeAreaInsets().top + TOP_OFFSET}
      animationConfig={useReducedMotion() ? NO_ANIMATION : undefined}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    pointerEvents: 'box-none',
    marginHorizontal: spacing.lg,
    padding: spacing.md,
    paddingRight: spacing.lg,
    borderRadius: radii.header,
    borderWidth: 1,
    boxShadow: shadows.floating,
  },
  cardWithAction: { paddingVertical: spacing.xs, paddingRight: spacing.xs },
  message: { flexShrink: 1, pointerEvents: 'none' },
  text: { flexShrink: 1 },
  action: { paddingHorizontal: spacing.lg, borderRadius: radii.card },
});
