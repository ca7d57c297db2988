import { StyleSheet } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import { radii, spacing, type Tone, useTheme } from '../../theme';

interface PillProps {
  label: string;
  tone: Tone;
  icon?: IconName;
}

/** Renders a status word. Danger always has an icon, so that it does not depend on colour alone. */
export function Pill({ label, tone, icon = tone === 'danger' ? 'alert-circle' : undefined }: PillProps) {
  const { tints } = useTheme();
  return (
    <Row gap="xs" style={[styles.pill, { backgroundColor: tints[tone] }]}>
      {icon && <Icon name={icon} size={14} color={tone} />}
      <Text variant="captionStrong" color={tone} style={styles.label}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: { maxWidth: '100%', paddingHorizontal: 10, paddingVertical: spacing.xs, borderRadius: radii.round },
  label: { flexShrink: 1 },
});
