import { useTranslation } from 'react-i18next';

import { OptionChip } from './OptionChip';
import { findConflictingGrouping } from './combinations';
import type { SectionProps } from './types';
import { FieldError } from '../../components/form/Field';
import { ChipRow } from '../../components/ui/ChipGroup';
import { IconLabel } from '../../components/ui/IconLabel';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { Text } from '../../components/ui/Text';
import type { Metric } from '../../services/generated/api';
import { zMetric } from '../../services/generated/zod.gen';

export function MetricsSection({ definition, options, onChange }: SectionProps) {
  const { t } = useTranslation();
  const { metrics } = definition;
  const conflicts = zMetric.options.map(metric => findConflictingGrouping(options, definition, metric));
  const firstConflict = conflicts.find(Boolean);

  function toggleMetric(metric: Metric): void {
    onChange({
      metrics: metrics.includes(metric) ? metrics.filter(other => other !== metric) : [...metrics, metric],
    });
  }

  return (
    <>
      <SectionTitle
        title={t('reports.builder.metrics')}
        action={
          <Text variant="small" color="neutral">
            {t('reports.builder.metricsHint')}
          </Text>
        }
      />
      <ChipRow role="group" aria-label={t('reports.builder.metrics')}>
        {zMetric.options.map((metric, index) => (
          <OptionChip
            key={metric}
            role="checkbox"
            label={t(`reports.metrics.${metric}`)}
            isSelected={metrics.includes(metric)}
            disabled={conflicts[index] !== undefined}
            onPress={() => toggleMetric(metric)}
          />
        ))}
      </ChipRow>
      {metrics.length === 0 && <FieldError message={t('reports.builder.metricRequired')} />}
      {firstConflict && (
        <IconLabel
          icon="information-circle-outline"
          label={t('reports.builder.unsupportedMetrics', {
            grouping: t(`reports.groupingNouns.${firstConflict}`),
          })}
        />
      )}
    </>
  );
}
