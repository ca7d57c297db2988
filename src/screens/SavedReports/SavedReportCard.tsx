import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Divider } from '../../components/ui/Card';
import type { IconName } from '../../components/ui/Icon';
import { IconButton } from '../../components/ui/IconButton';
import { IconCircle } from '../../components/ui/IconCircle';
import { IconLabel } from '../../components/ui/IconLabel';
import { Pill } from '../../components/ui/Pill';
import { Column, Row, SplitRow } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import type { Grouping, SavedReportDetail } from '../../services/generated/api';
import { spacing } from '../../theme';
import { formatDateRange } from '../../utils/dateRanges';
import { joinDetails } from '../../utils/formatting';

const GROUPING_ICONS: Record<Grouping, IconName> = {
  source: 'funnel-outline',
  owner: 'person-outline',
  department: 'business-outline',
  stage: 'car-outline',
  category: 'bicycle-outline',
  lost_reason: 'flag-outline',
  day: 'analytics-outline',
  week: 'analytics-outline',
  month: 'analytics-outline',
};

interface SavedReportCardProps {
  report: SavedReportDetail;
  onPress(): void;
  onOpenMenu(): void;
}

export function SavedReportCard({ report, onPress, onOpenMenu }: SavedReportCardProps) {
  const { t } = useTranslation();
  return (
    <View>
      <Card onPress={onPress}>
        <Row gap="md" style={styles.titleRow}>
          <IconCircle icon={GROUPING_ICONS[report.groupBy]} />
          <Column fill>
            <Text variant="bodyStrong">{report.name}</Text>
            <Text variant="small" color="neutral" numberOfLines={2}>
              {joinDetails(...report.metrics.map(metric => t(`reports.metrics.${metric}`)))}
            </Text>
          </Column>
        </Row>
        <Divider />
        <SplitRow>
          <IconLabel icon="calendar-outline" label={formatDateRange(report)} />
          <Pill
            tone="primary"
            label={t('reports.byGrouping', { grouping: t(`reports.groupingNouns.${report.groupBy}`) })}
          />
        </SplitRow>
      </Card>
      {/* A screen reader cannot reach a button nested in another. */}
      <View style={styles.menuButton}>
        <IconButton
          variant="plain"
          icon="ellipsis-vertical"
          label={t('reports.list.actions', { name: report.name })}
          onPress={onOpenMenu}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  titleRow: { paddingRight: spacing.xxxl },
  menuButton: { position: 'absolute', top: spacing.sm, right: spacing.xs },
});
