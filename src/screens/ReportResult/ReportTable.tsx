import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { LabelColumn, MetricColumn, useCellLayout } from './TableColumns';
import { splitColumnPages } from './columnPages';
import { formatGroupLabels } from './groupLabels';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { IconLabel } from '../../components/ui/IconLabel';
import type { Grouping, Metric, ReportResult } from '../../services/generated/api';
import { spacing } from '../../theme';

// A year by day has thousands of cells, which a low-cost phone cannot mount at once.
const INITIAL_ROW_COUNT = 31;

interface ReportTableProps {
  result: ReportResult;
  groupBy: Grouping;
  chartMetric: Metric;
  onSelectMetric(metric: Metric): void;
}

/** Renders a table whose label column is fixed and whose metric columns scroll horizontally by pages. */
export function ReportTable({
  result: { groups, columns },
  groupBy,
  chartMetric,
  onSelectMetric,
}: ReportTableProps) {
  const { t } = useTranslation();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const [pageWidth, setPageWidth] = useState<number>();
  const pages = splitColumnPages(columns, pageWidth ?? Infinity, useCellLayout().scale);
  const isScrollable = pages.length > 1;
  const rowLabels = formatGroupLabels(groups).slice(0, rowCount);

  return (
    <Card style={styles.card}>
      {isScrollable && (
        <View style={styles.scrollHint}>
          <IconLabel icon="swap-horizontal" label={t('reports.result.scrollHint')} />
        </View>
      )}
      <View style={styles.table}>
        <LabelColumn
          heading={t(`reports.groupings.${groupBy}`)}
          rowLabels={rowLabels}
          hasDivider={isScrollable}
        />
        <ScrollView
          horizontal
          pagingEnabled
          persistentScrollbar
          style={styles.viewport}
          onLayout={event => setPageWidth(event.nativeEvent.layout.width)}
        >
          {pages.map((pageColumns, index) => (
            <View key={index} style={[styles.table, { width: pageWidth }]}>
              {pageColumns.map(column => (
                <MetricColumn
                  key={column.metric}
                  column={column}
                  rowLabels={rowLabels}
                  isSelected={column.metric === chartMetric}
                  onSelect={() => onSelectMetric(column.metric)}
                />
              ))}
            </View>
          ))}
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
        <IconLabel icon="information-circle-outline" label={t('reports.result.chartHint')} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingTop: spacing.xs, paddingBottom: spacing.md },
  scrollHint: { alignItems: 'flex-end', paddingTop: spacing.sm },
  table: { flexDirection: 'row' },
  viewport: { flex: 1 },
});
