import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '../../components/ui/Avatar';
import { Card, Divider } from '../../components/ui/Card';
import { Column, Row } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import type { StaffPerformance } from '../../services/generated/api';
import { createStylesHook, radii } from '../../theme';
import { formatNumber, joinDetails } from '../../utils/formatting';
import { formatMetricValue } from '../../utils/metrics';

export function StaffCard({ performance }: { performance: StaffPerformance }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { user, onTimeShare } = performance;
  const counts = [
    { label: t('reports.metrics.stage_moves'), value: performance.stageMoveCount },
    { label: t('reports.metrics.interactions'), value: performance.interactionCount },
    { label: t('dashboard.staff.conversions'), value: performance.conversionCount },
  ];
  const onTimeText = t('dashboard.staff.onTime', {
    onTimeCount: formatNumber(performance.onTimeTaskCount),
    dueCount: formatNumber(performance.dueTaskCount),
  });

  return (
    <Card role="group" aria-label={user.name}>
      <Row gap="md">
        <Avatar name={user.name} />
        <Column fill>
          <Text variant="bodyStrong">{user.name}</Text>
          <Text variant="small" color="neutral">
            {joinDetails(t(`account.roles.${user.role}`), user.department?.name)}
          </Text>
        </Column>
        <Column accessible style={styles.share}>
          <Text variant="heading" color="primary">
            {formatMetricValue(onTimeShare, 'ratio')}
          </Text>
          <Text variant="caption" color="neutral">
            {onTimeShare === null ? t('dashboard.staff.noTasks') : onTimeText}
          </Text>
        </Column>
      </Row>
      {onTimeShare === null ? (
        <Divider />
      ) : (
        <View style={styles.track}>
          <View style={[styles.progress, { width: `${onTimeShare * 100}%` }]} />
        </View>
      )}
      <Row>
        {counts.map(({ label, value }) => (
          <Column key={label} fill accessible style={styles.count}>
            <Text variant="subheading" color={value > 0 ? 'text' : 'neutral'}>
              {formatNumber(value)}
            </Text>
            <Text variant="caption" color="neutral">
              {label}
            </Text>
          </Column>
        ))}
      </Row>
    </Card>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  share: { alignItems: 'flex-end' },
  track: { borderRadius: radii.round, backgroundColor: colors.muted },
  progress: { height: 6, borderRadius: radii.round, backgroundColor: colors.progress },
  count: { alignItems: 'center' },
}));
