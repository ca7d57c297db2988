import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '../../components/ui/Avatar';
import { Card } from '../../components/ui/Card';
import { CountRow } from '../../components/ui/CountRow';
import { Icon } from '../../components/ui/Icon';
import { Pill } from '../../components/ui/Pill';
import { Column, Row } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import type { DateRange, Figure, StaffPerformance } from '../../services/generated/api';
import { createStylesHook, radii, sizes, spacing } from '../../theme';
import { formatJob } from '../../utils/formatJob';
import { formatNumber } from '../../utils/formatting';
import { formatMetricValue } from '../../utils/metrics';

export function StaffCard({ performance, range }: { performance: StaffPerformance; range: DateRange }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { user, onTimeShare } = performance;
  const navigation = useStackNavigation();
  const openRecords = (figure: Figure) => navigation.navigate('FigureRecords', { figure, range, user });
  const counts = [
    {
      label: t('reports.metrics.stage_moves'),
      value: performance.stageMoveCount,
      onPress: () => openRecords('stage_moves'),
    },
    {
      label: t('reports.metrics.interactions'),
      value: performance.interactionCount,
      onPress: () => openRecords('interactions'),
    },
    {
      label: t('dashboard.staff.conversions'),
      value: performance.conversionCount,
      onPress: () => openRecords('conversions_made'),
    },
  ];
  const onTimeText = t('dashboard.staff.onTime', {
    onTimeCount: formatNumber(performance.onTimeTaskCount),
    dueCount: formatNumber(performance.dueTaskCount),
  });

  return (
    <Card role="group" aria-label={user.name}>
      <Row gap="md">
        <Avatar name={user.name} tone={user.active ? undefined : 'neutral'} />
        <Column fill>
          <Text variant="bodyStrong">{user.name}</Text>
          <Text variant="small" color="neutral">
            {formatJob(user, t)}
          </Text>
          {!user.active && (
            <Row style={styles.leftMark}>
              <Pill tone="neutral" icon="person-remove-outline" label={t('dashboard.staff.left')} />
            </Row>
          )}
        </Column>
      </Row>
      <Touchable onPress={() => openRecords('on_time_share')} style={styles.onTime}>
        <Row gap="xs">
          <Text variant="small" color="neutral" style={styles.onTimeLabel}>
            {onTimeShare === null ? t('dashboard.staff.noTasks') : onTimeText}
          </Text>
          <Text variant="subheading" color="primary">
            {formatMetricValue(onTimeShare, 'ratio')}
          </Text>
          <Icon name="chevron-forward" size={14} />
        </Row>
        <View style={styles.track}>
          <View style={[styles.progress, { width: `${(onTimeShare ?? 0) * 100}%` }]} />
        </View>
      </Touchable>
      <CountRow counts={counts} />
    </Card>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  leftMark: { marginTop: spacing.xs },
  onTime: { gap: spacing.xs, minHeight: sizes.touchTarget, justifyContent: 'center' },
  onTimeLabel: { flex: 1 },
  track: { borderRadius: radii.round, backgroundColor: colors.muted },
  progress: { height: 6, borderRadius: radii.round, backgroundColor: colors.progress },
}));
