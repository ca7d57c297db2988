import { StyleSheet, View } from 'react-native';

import { Row } from '../../components/ui/Stack';
import type { PickupStatus } from '../../services/generated/api';
import { type ColorName, radii, useTheme } from '../../theme';

export const PICKUP_STATUS_COLORS: Record<PickupStatus, ColorName> = {
  collected: 'progress',
  en_route: 'gold',
  failed: 'danger',
  scheduled: 'inputBorder',
  cancelled: 'inputBorder',
};

export interface StatusCount {
  status: PickupStatus;
  count: number;
}

/** Renders a decorative bar with a segment for each of `statusCounts`, as wide as its count. */
export function PickupStatusBar({ statusCounts }: { statusCounts: StatusCount[] }) {
  const { colors } = useTheme();
  return (
    <Row aria-hidden style={styles.bar}>
      {statusCounts.map(({ status, count }, index) => (
        <View
          key={index}
          style={[styles.segment, { flex: count, backgroundColor: colors[PICKUP_STATUS_COLORS[status]] }]}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { gap: 3 },
  segment: { height: 10, borderRadius: radii.round },
});
