import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { OptionChip } from './OptionChip';
import { findConflictingGrouping } from './combinations';
import { METRIC_SUBJECTS, type Subject, SUBJECT_ICONS } from './metricSubjects';
import type { SectionProps } from './types';
import { ChipRow } from '../../components/ui/ChipGroup';
import { Icon } from '../../components/ui/Icon';
import { IconLabel } from '../../components/ui/IconLabel';
import { IconRow } from '../../components/ui/ListRow';
import { Column } from '../../components/ui/Stack';
import type { Metric } from '../../services/generated/api';
import { zMetric } from '../../services/generated/zod.gen';
import { spacing } from '../../theme';

interface SubjectMetricsProps extends SectionProps {
  subject: Subject;
  isExpanded: boolean;
  onToggle(): void;
}

/** Renders a subject's row, which names its selected metrics when collapsed and offers all when expanded. */
export function SubjectMetrics({
  subject,
  isExpanded,
  onToggle,
  definition,
  options,
  onChange,
}: SubjectMetricsProps) {
  const { t } = useTranslation();
  const { metrics } = definition;
  const subjectMetrics = zMetric.options.filter(metric => METRIC_SUBJECTS[metric] === subject);
  const selectedNames = subjectMetrics
    .filter(metric => metrics.includes(metric))
    .map(metric => t(`reports.metrics.${metric}`));
  const conflicts = subjectMetrics.map(metric => findConflictingGrouping(options, definition, metric));
  const firstConflict = conflicts.find(Boolean);

  function toggleMetric(metric: Metric): void {
    onChange({
      metrics: metrics.includes(metric) ? metrics.filter(other => other !== metric) : [...metrics, metric],
    });
  }

  return (
    <View>
      <IconRow
        icon={SUBJECT_ICONS[subject]}
        title={t(`reports.subjects.${subject}`)}
        subtitle={isExpanded ? undefined : selectedNames.join(', ')}
        trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} />}
        aria-expanded={isExpanded}
        onPress={onToggle}
      />
      {isExpanded && (
        <Column gap="sm" style={styles.metrics}>
          <ChipRow role="group" aria-label={t(`reports.subjects.${subject}`)}>
            {subjectMetrics.map((metric, index) => (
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
          {firstConflict && (
            <IconLabel
              icon="information-circle-outline"
              label={t('reports.builder.unsupportedMetrics', {
                grouping: t(`reports.groupingNouns.${firstConflict}`),
              })}
            />
          )}
        </Column>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  metrics: { paddingBottom: spacing.md },
});
