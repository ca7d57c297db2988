import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FiltersSection } from './FiltersSection';
import { GroupingSection } from './GroupingSection';
import { MetricsSection } from './MetricsSection';
import { describeGroupingConflict } from './combinations';
import type { SectionProps } from './types';
import { FormScreen } from '../../components/form/FormScreen';
import { QueryScreen } from '../../components/layout/QueryScreen';
import { RangeSection } from '../../components/reports/RangeSection';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useToast } from '../../hooks/useToast';
import type { ReportDefinition, ReportOptions } from '../../services/generated/api';
import { useGetReportOptionsQuery } from '../../services/reportsApi';
import type { StackScreenProps } from '../../types/navigation';
import { getPresetRange } from '../../utils/dateRanges';
import { isSameDefinition } from '../../utils/reportDefinitions';

interface ReportFormProps {
  title: string;
  options: ReportOptions;
  initialDefinition: ReportDefinition;
  onSubmit(definition: ReportDefinition): void;
}

function ReportForm({ title, options, initialDefinition, onSubmit }: ReportFormProps) {
  const { t } = useTranslation();
  const showToast = useToast();
  const [definition, setDefinition] = useState(initialDefinition);
  const discardGuard = useDiscardGuard(!isSameDefinition(definition, initialDefinition));
  const sectionProps: SectionProps = {
    definition,
    options,
    onChange: changedFields => setDefinition(current => ({ ...current, ...changedFields })),
  };

  function submitForm(): void {
    const errorText =
      definition.metrics.length === 0
        ? t('reports.builder.metricRequired')
        : describeGroupingConflict(options, definition, definition.groupBy);
    if (errorText) {
      // Also show a toast, because the inline error may be scrolled out of view.
      showToast({ type: 'error', text: errorText });
      return;
    }
    discardGuard.allowLeaving();
    onSubmit(definition);
  }

  return (
    <FormScreen
      title={title}
      submitLabel={t('reports.builder.submit')}
      isSubmitting={false}
      onSubmit={submitForm}
      discardGuard={discardGuard}
    >
      <MetricsSection {...sectionProps} />
      <GroupingSection {...sectionProps} />
      <RangeSection range={definition} onChange={sectionProps.onChange} />
      <FiltersSection {...sectionProps} />
    </FormScreen>
  );
}

export function ReportBuilderScreen({ navigation, route: { params } }: StackScreenProps<'ReportBuilder'>) {
  const { t } = useTranslation();
  const dates = useDateFormatter();
  const optionsQuery = useGetReportOptionsQuery();
  const title = params ? t('reports.builder.editTitle') : t('reports.list.add');
  const initialDefinition = params?.definition ?? {
    metrics: ['leads_added'],
    groupBy: 'source',
    ...getPresetRange('thisMonth', dates.toWallClock(dates.now)),
  };

  return (
    <QueryScreen title={title} errorTitle={t('reports.builder.errorTitle')} query={optionsQuery}>
      {options => (
        <ReportForm
          title={title}
          options={options}
          initialDefinition={initialDefinition}
          // popTo replaces this screen when no result screen is below it.
          onSubmit={definition => navigation.popTo('ReportResult', { ...params, definition })}
        />
      )}
    </QueryScreen>
  );
}
