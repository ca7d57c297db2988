import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ReportChart } from './ReportChart';
import { ReportTable } from './ReportTable';
import { ChartCard } from '../../components/charts/ChartCard';
import { Notice } from '../../components/ui/Notice';
import { StateMessage } from '../../components/ui/StateMessage';
import { Text } from '../../components/ui/Text';
import type { Metric, ReportDefinition, ReportResult } from '../../services/generated/api';
import { formatDateRange } from '../../utils/dateRanges';

export function ReportContent({
  definition,
  result,
}: {
  definition: ReportDefinition;
  result: ReportResult;
}) {
  const { t } = useTranslation();
  const [selectedMetric, setSelectedMetric] = useState<Metric>();
  const chartColumn = result.columns.find(column => column.metric === selectedMetric) ?? result.columns[0];
  const range = formatDateRange(definition);
  const { groupBy, filters } = definition;

  if (result.isEmpty || !chartColumn) {
    return (
      <StateMessage
        icon="bar-chart-outline"
        title={t('reports.result.emptyTitle')}
        message={t('reports.result.emptyMessage', { range })}
      />
    );
  }
  return (
    <>
      {filters?.departmentId && !result.departmentName && (
        <Notice tone="warning" icon="business-outline" title={t('reports.result.departmentDeleted')} />
      )}
      <ChartCard title={t(`reports.metrics.${chartColumn.metric}`)} caption={range}>
        <ReportChart groups={result.groups} column={chartColumn} groupBy={groupBy} />
      </ChartCard>
      <ReportTable
        result={result}
        groupBy={groupBy}
        chartMetric={chartColumn.metric}
        onSelectMetric={setSelectedMetric}
      />
      {result.columns.some(column => column.metric === 'conversion_rate') && (
        <Text variant="caption" color="neutral">
          {t('reports.result.rateHint')}
        </Text>
      )}
      {(groupBy === 'owner' || Boolean(filters?.ownerId)) && (
        <Text variant="caption" color="neutral">
          {t('reports.result.ownerHint')}
        </Text>
      )}
      {(groupBy === 'stage' || Boolean(filters?.stage)) && (
        <Text variant="caption" color="neutral">
          {t('reports.result.stageHint')}
        </Text>
      )}
    </>
  );
}
