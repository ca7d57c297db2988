import { StyleSheet } from 'react-native';

import { Card } from '../../components/ui/Card';
import type { IconName } from '../../components/ui/Icon';
import { Pill } from '../../components/ui/Pill';
import { SplitRow } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { spacing, type Tone } from '../../theme';

export interface MetricBadge {
  label: string;
  tone: Tone;
  icon?: IconName;
  /** Replaces `label` when the icon carries part of the meaning. */
  accessibleLabel?: string;
  /** For a badge that counts other records than its card. */
  onPress?(): void;
}

interface MetricCardProps {
  label: string;
  valueText: string;
  badge: MetricBadge | null;
  /** Puts the badge below a value whose unit leaves no room beside it. */
  hasUnit?: boolean;
  onPress(): void;
}

export function MetricCard({ label, valueText, badge, hasUnit, onPress }: MetricCardProps) {
  const hasLargeText = useHasLargeText();
  const badgeText = badge ? `, ${badge.accessibleLabel ?? badge.label}` : '';
  const pill = badge && <Pill label={badge.label} tone={badge.tone} icon={badge.icon} />;
  return (
    <Card
      aria-label={`${label}: ${valueText}${badgeText}`}
      // A screen reader cannot focus a control inside another one.
      accessibilityActions={badge?.onPress && [{ name: 'openBadge', label: badge.label }]}
      onAccessibilityAction={badge?.onPress}
      onPress={onPress}
      style={styles.card}
    >
      <SplitRow style={hasLargeText || hasUnit ? styles.valueColumn : styles.valueRow}>
        <Text variant="title" color="primary">
          {valueText}
        </Text>
        {badge?.onPress ? (
          <Touchable role="link" onPress={badge.onPress} style={styles.badgeLink}>
            {pill}
          </Touchable>
        ) : (
          pill
        )}
      </SplitRow>
      <Text variant="small" color="neutral">
        {label}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, gap: spacing.xs, justifyContent: 'space-between', padding: spacing.md },
  // The padding enlarges the touch target, and the margin keeps the layout.
  badgeLink: { maxWidth: '100%', paddingVertical: 10, marginVertical: -10 },
  valueRow: { columnGap: spacing.xs },
  // With large text only some badges fit beside their value, which would misalign the cards.
  valueColumn: { flexDirection: 'column', flexWrap: 'nowrap', alignItems: 'flex-start' },
});
