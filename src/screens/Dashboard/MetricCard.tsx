import { StyleSheet } from 'react-native';

import { Card } from '../../components/ui/Card';
import type { IconName } from '../../components/ui/Icon';
import { Pill } from '../../components/ui/Pill';
import { SplitRow } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { spacing, type Tone } from '../../theme';

export interface MetricBadge {
  label: string;
  tone: Tone;
  icon?: IconName;
  /** Replaces `label` when the icon carries part of the meaning. */
  accessibleLabel?: string;
}

interface MetricCardProps {
  label: string;
  valueText: string;
  badge: MetricBadge | null;
  onPress(): void;
}

export function MetricCard({ label, valueText, badge, onPress }: MetricCardProps) {
  const hasLargeText = useHasLargeText();
  const badgeText = badge ? `, ${badge.accessibleLabel ?? badge.label}` : '';
  return (
    <Card aria-label={`${label}: ${valueText}${badgeText}`} onPress={onPress} style={styles.card}>
      <SplitRow style={hasLargeText ? styles.valueColumn : styles.valueRow}>
        <Text variant="title" color="primary">
          {valueText}
        </Text>
        {badge && <Pill label={badge.label} tone={badge.tone} icon={badge.icon} />}
      </SplitRow>
      <Text variant="small" color="neutral">
        {label}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, gap: spacing.xs, justifyContent: 'space-between', padding: spacing.md },
  valueRow: { columnGap: spacing.xs },
  // With large text only some badges fit beside their value, which would misalign the cards.
  valueColumn: { flexDirection: 'column', flexWrap: 'nowrap', alignItems: 'flex-start' },
});
