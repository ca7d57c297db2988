import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { Row } from './Stack';
import { Text } from './Text';
import { createStylesHook, radii, shadows, spacing, type Tone } from '../../theme';

interface ToastCardProps {
  tone: Tone;
  icon: IconName;
  text?: string;
}

function ToastCard({ tone, icon, text }: ToastCardProps) {
  const styles = useStyles();
  return (
    <Row accessible role="alert" aria-live="assertive" gap="md" style={styles.card}>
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

/** Displays toasts. A `Modal` covers the root's host, so each modal renders its own. */
export function ToastHost() {
  return <Toast config={toastConfig} topOffset={useSafeAreaInsets().top + spacing.sm} />;
}

const useStyles = createStylesHook(({ colors }) => ({
  card: {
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
