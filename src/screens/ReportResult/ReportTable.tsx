import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { formatGroupLabel } from './groupLabels';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { IconLabel } from '../../components/ui/IconLabel';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import type { Grouping, Metric, ReportColumn, ReportResult } from '../../services/generated/api';
import { createStylesHook, sizes, spacing } from '../../theme';
import { formatMetricValue } from '../../utils/metrics';

// A year by day has thousands of cells, which a low-cost phone cannot mount at once.
const ROW_BATCH_SIZE = 31;
const MAX_VISIBLE_COLUMNS = 3;

interface ReportTableProps {
  result: ReportResult;
  groupBy: Grouping;
  chartMetric: Metric;
  onSelectMetric(metric: Metric): void;
}

/** The group labels stay in place while the metric columns scroll sideways. */
export function ReportTable({
  result: { groups, columns },
  groupBy,
  chartMetric,
  onSelectMetric,
}: ReportTableProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [rowCount, setRowCount] = useState(ROW_BATCH_SIZE);
  // Columns are laid out independently, so only a fixed height aligns their rows.
  const cellStyle = [
    styles.cell,
    { height: sizes.touchTarget * Math.max(1, useWindowDimensions().fontScale) },
  ];
  const isWide = columns.length > MAX_VISIBLE_COLUMNS;
  const labels = groups.slice(0, rowCount).map(formatGroupLabel);

  function renderValue(
    { metric, unit }: ReportColumn,
    rowLabel: string,
    value: number | null,
    isTotal = false,
  ) {
    const valueText = formatMetricValue(value, unit);
    return (
      <Text
        variant="small"
        aria-label={`${rowLabel}, ${t(`reports.metrics.${metric}`)}: ${valueText}`}
        style={[styles.value, isTotal && styles.bold]}
      >
        {valueText}
      </Text>
    );
  }

  return (
    <Card style={styles.card}>
      <View style={styles.table}>
        <View style={[styles.labelColumn, isWide && styles.frozenColumn]}>
          <View style={cellStyle}>
            <Text variant="caption" color="neutral">
              {t(`reports.groupings.${groupBy}`)}
            </Text>
          </View>
          {labels.map((label, index) => (
            <View key={index} style={[cellStyle, styles.bodyCell]}>
              <Text variant="small" numberOfLines={2}>
                {label}
              </Text>
            </View>
          ))}
          <View style={[cellStyle, styles.totalCell]}>
            <Text variant="small" style={styles.bold}>
              {t('reports.result.total')}
            </Text>
          </View>
        </View>
        <ScrollView horizontal persistentScrollbar contentContainerStyle={styles.grow}>
          {columns.map(column => {
            const isSelected = column.metric === chartMetric;
            return (
              <View key={column.metric} style={styles.grow}>
                <Touchable
                  role="radio"
                  aria-label={t(`reports.metrics.${column.metric}`)}
                  aria-checked={isSelected}
                  onPress={() => onSelectMetric(column.metric)}
                  style={cellStyle}
                >
                  <Text
                    variant="caption"
                    color={isSelected ? 'primary' : 'neutral'}
                    style={[styles.value, isSelected && styles.bold]}
                  >
                    {t(`reports.columns.${column.metric}`)}
                  </Text>
                </Touchable>
                {labels.map((label, index) => (
                  <View key={index} style={[cellStyle, styles.bodyCell]}>
                    {renderValue(column, label, column.values[index] ?? null)}
                  </View>
                ))}
                <View style={[cellStyle, styles.totalCell]}>
                  {renderValue(column, t('reports.result.total'), column.total, true)}
                </View>
              </View>
            );
          })}
        </ScrollView>
      </View>
      {rowCount < groups.length && (
        <Button
          compact
          variant="secondary"
          label={t('reports.result.showMore', { shownCount: rowCount, totalCount: groups.length })}
          onPress={() => setRowCount(2 * rowCount)}
        />
      )}
      {columns.length > 1 && (
        <IconLabel
          icon="information-circle-outline"
          label={t(isWide ? 'reports.result.scrollHint' : 'reports.result.chartHint')}
        />
      )}
    </Card>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: { gap: spacing.sm, paddingTop: spacing.xs, paddingBottom: spacing.md },
  table: { flexDirection: 'row' },
  labelColumn: { width: '36%' },
  frozenColumn: { borderRightWidth: 1, borderRightColor: colors.inputBorder },
  grow: { flexGrow: 1 },
  cell: { minWidth: sizes.touchTarget, justifyContent: 'center' },
  bodyCell: { borderTopWidth: 1, borderTopColor: colors.border },
  totalCell: { borderTopWidth: 1, borderTopColor: colors.text },
  value: { paddingLeft: spacing.md, textAlign: 'right' },
  bold: { fontWeight: '700' },
}));
