import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SubjectMetrics } from './SubjectMetrics';
import { METRIC_SUBJECTS, SUBJECTS } from './metricSubjects';
import type { SectionProps } from './types';
import { FieldError } from '../../components/form/Field';
import { ListCard } from '../../components/ui/Card';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { Text } from '../../components/ui/Text';

export function MetricsSection(sectionProps: SectionProps) {
  const { t } = useTranslation();
  const { metrics } = sectionProps.definition;
  // Expanding a subject collapses no other, which would move the rows under the user's finger.
  const [expandedSubjects, setExpandedSubjects] = useState(() =>
    metrics.slice(0, 1).map(metric => METRIC_SUBJECTS[metric]),
  );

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
      <ListCard hasError={metrics.length === 0}>
        {SUBJECTS.map(subject => {
          const isExpanded = expandedSubjects.includes(subject);
          const otherSubjects = expandedSubjects.filter(other => other !== subject);
          return (
            <SubjectMetrics
              key={subject}
              subject={subject}
              isExpanded={isExpanded}
              onToggle={() => setExpandedSubjects(isExpanded ? otherSubjects : [...otherSubjects, subject])}
              {...sectionProps}
            />
          );
        })}
      </ListCard>
      {metrics.length === 0 && <FieldError message={t('reports.builder.metricRequired')} />}
    </>
  );
}
