import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '../../components/ui/ChipGroup';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import type { Grouping, ReportDefinition, ReportResult } from '../../services/generated/api';
import { findRangePreset, formatPeriod } from '../../utils/dateRanges';

interface DefinitionChipsProps {
  definition: ReportDefinition;
  result?: ReportResult;
  onPress(): void;
}

export function DefinitionChips({ definition, result, onPress }: DefinitionChipsProps) {
  const { t } = useTranslation();
  const dates = useDateFormatter();
  const preset = findRangePreset(definition, dates.toWallClock(dates.now));
  const { source, stage } = definition.filters ?? {};

  function formatFilter(grouping: Grouping, value?: string | null): string[] {
    return value ? [t('reports.result.filter', { name: t(`reports.groupings.${grouping}`), value })] : [];
  }

  const labels = [
    preset ? t(`reports.range.presets.${preset}`) : formatPeriod(definition),
    t('reports.byGrouping', { grouping: t(`reports.groupingNouns.${definition.groupBy}`) }),
    t('reports.metricCount', { count: definition.metrics.length }),
    ...formatFilter('owner', result?.ownerName),
    ...formatFilter('department', result?.departmentName),
    ...formatFilter('source', source && t(`leads.sources.${source}`)),
    ...formatFilter('stage', stage && t(`stages.names.${stage}`)),
  ];
  return (
    <ChipRow>
      {labels.map(label => (
        <Chip key={label} isSelected role="button" aria-checked={undefined} label={label} onPress={onPress} />
      ))}
    </ChipRow>
  );
}
