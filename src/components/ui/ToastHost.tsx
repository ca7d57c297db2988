import { useLayoutEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastShowParams } from 'react-native-toast-message';

import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { Row } from './Stack';
import { Text } from './Text';
import { registerToastHost } from './toastRouting';
import { createStylesHook, radii, shadows, sizes, spacing, type Tone } from '../../theme';

/** Below the header's title row, which holds Back and the screen's actions. */
const TOP_OFFSET = spacing.md + sizes.touchTarget + spacing.xs;
const NO_ANIMATION = { type: 'timing', duration: 0 } as const;

interface ToastCardProps {
  tone: Tone;
  icon: IconName;
  text?: string;
}

function ToastCard({ tone, icon, text }: ToastCardProps) {
  const styles = useStyles();
  return (
    <Row accessible role="alert" gap="md" style={styles.card}>
      <IconCircle icon={icon} tone={tone} size={32} />
      <Text variant="smallStrong" style={styles.text}>
        {text}
      </Text>
    </Row>
  );
}

// A hidden toast renders nothing, so that screen readers cannot reach it.
const toastConfig: ToastConfig = {
  success: ({ isVisible, text1 }) => isVisible && <ToastCard tone="success" icon="checkmark" text={text1} />,
  info: ({ isVisible, text1 }) => isVisible && <ToastCard tone="info" icon="information" text={text1} />,
  error: ({ isVisible, text1 }) => isVisible && <ToastCard tone="danger" icon="alert" text={text1} />,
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

const useStyles = createStylesHook(({ colors }) => ({
  card: {
    pointerEvents: 'none',
    marginHorizontal: spacing.lg,
    padding: spacing.sm,
    paddingRight: spacing.lg,
    borderRadius: radii.header,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  text: { flexShrink: 1 },
}));
