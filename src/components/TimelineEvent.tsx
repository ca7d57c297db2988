import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDateFormatter } from '../hooks/useDateFormatter';
import { sizes, spacing, type Tone } from '../theme';
import { joinDetails } from '../utils/formatting';
import { PendingPill } from './sendQueue/PendingPill';
import type { IconName } from './ui/Icon';
import { IconCircle } from './ui/IconCircle';
import { SplitRow } from './ui/Stack';
import { Text } from './ui/Text';
import { TIMELINE_MARKER_SIZE, TimelineRow } from './ui/Timeline';

interface TimelineEventProps {
  icon: IconName;
  tone: Tone;
  title: string;
  occurredAt: string;
  userName?: string;
  /** An icon button in the top right corner. */
  action?: ReactNode;
  isPending?: boolean;
  isLast: boolean;
  children?: ReactNode;
}

/** Renders a timeline row with the event's title, time and user, followed by `children`. */
export function TimelineEvent({
  icon,
  tone,
  title,
  occurredAt,
  userName,
  action,
  isPending,
  isLast,
  children,
}: TimelineEventProps) {
  const dates = useDateFormatter();
  return (
    <TimelineRow marker={<IconCircle icon={icon} tone={tone} size={TIMELINE_MARKER_SIZE} />} isLast={isLast}>
      <SplitRow>
        <Text variant="bodyStrong" style={Boolean(action) && styles.titleBesideAction}>
          {title}
        </Text>
        {isPending && <PendingPill />}
      </SplitRow>
      <Text variant="caption" color="neutral">
        {joinDetails(dates.formatDayAndTime(occurredAt), userName)}
      </Text>
      {children}
      <View style={styles.action}>{action}</View>
    </TimelineRow>
  );
}

const styles = StyleSheet.create({
  titleBesideAction: { marginRight: sizes.touchTarget - spacing.md },
  action: { position: 'absolute', top: -spacing.sm, right: -spacing.md },
});
