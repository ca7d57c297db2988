import { StyleSheet, View } from 'react-native';

import { Button, type ButtonProps } from './Button';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { Text } from './Text';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { spacing, type Tone } from '../../theme';

export interface StateMessageProps {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
  action?: ButtonProps;
  /** For use inside a sheet or a card. Otherwise it is centred in the available space. */
  compact?: boolean;
}

/** Explains an empty, failed or blocked state, and offers the next step. */
export function StateMessage({ icon, title, message, tone, action, compact }: StateMessageProps) {
  const hasLargeText = useHasLargeText();
  return (
    <View style={[styles.container, !compact && styles.fullSize]}>
      <IconCircle icon={icon} tone={tone} size={compact || hasLargeText ? 72 : 104} />
      <Text role="heading" variant={compact ? 'heading' : 'subheading'} style={[styles.text, styles.title]}>
        {title}
      </Text>
      <Text variant="small" color="neutral" style={styles.text}>
        {message}
      </Text>
      {action && <Button style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center', gap: spacing.sm, paddingVertical: spacing.sm },
  fullSize: { flexGrow: 1, paddingHorizontal: spacing.xxl },
  text: { textAlign: 'center' },
  title: { marginTop: spacing.xs },
  action: { marginTop: spacing.md, minWidth: 180 },
});
