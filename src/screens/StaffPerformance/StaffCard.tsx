import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '../../components/ui/Avatar';
import { Card } from '../../components/ui/Card';
import { CountRow } from '../../components/ui/CountRow';
import { Column, Row, SplitRow } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import type { StaffPerformance } from '../../services/generated/api';
import { createStylesHook, radii } from '../../theme';
import { formatJob } from '../../utils/formatJob';
import { formatNumber } from '../../utils/formatting';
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
            {formatJob(user, t)}
          </Text>
        </Column>
      </Row>
      <Column accessible gap="xs">
        <SplitRow>
          <Text variant="small" color="neutral">
            {onTimeShare === null ? t('dashboard.staff.noTasks') : onTimeText}
          </Text>
          <Text variant="subheading" color="primary">
            {formatMetricValue(onTimeShare, 'ratio')}
          </Text>
        </SplitRow>
        <View style={styles.track}>
          <View style={[styles.progress, { width: `${(onTimeShare ?? 0) * 100}%` }]} />
        </View>
      </Column>
      <CountRow counts={counts} />
    </Card>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  track: { borderRadius: radii.round, backgroundColor: colors.muted },
  progress: { height: 6, borderRadius: radii.round, backgroundColor: colors.progress },
}));
