/** Applies the server's table of valid combinations (`ReportOptions`) to a definition. */

import { i18n } from '../../i18n';
import type { Grouping, Metric, ReportDefinition, ReportOptions } from '../../services/generated/api';
import { countRangeDays } from '../../utils/dateRanges';

function supportsGrouping(options: ReportOptions, metric: Metric, grouping: Grouping): boolean {
  return options.groupings.some(option => option.grouping === grouping && option.metrics.includes(metric));
}

/** Returns the selected grouping or filter that `metric` does not support. */
export function findConflictingGrouping(
  options: ReportOptions,
  { groupBy, filters = {} }: ReportDefinition,
  metric: Metric,
): Grouping | undefined {
  const filterValues: Partial<Record<Grouping, string | null>> = {
    owner: filters.ownerId,
    department: filters.departmentId,
    source: filters.source,
    stage: filters.stage,
  };
  return options.groupings
    .map(option => option.grouping)
    .filter(grouping => grouping === groupBy || filterValues[grouping])
    .find(grouping => !supportsGrouping(options, metric, grouping));
}

/** Returns why the definition cannot be grouped or filtered by `grouping`, or undefined if it can. */
export function describeGroupingConflict(
  options: ReportOptions,
  definition: ReportDefinition,
  grouping: Grouping,
): string | undefined {
  const groupingNoun = i18n.t(`reports.groupingNouns.${grouping}`);
  const metric = definition.metrics.find(candidate => !supportsGrouping(options, candidate, grouping));
  if (metric) {
    return i18n.t('reports.builder.unsupported', {
      metric: i18n.t(`reports.metrics.${metric}`),
      grouping: groupingNoun,
    });
  }
  const dayCount = options.groupings.find(option => option.grouping === grouping)?.maxRangeDays;
  if (dayCount && countRangeDays(definition) > dayCount) {
    return i18n.t('reports.builder.tooManyGroups', { grouping: groupingNoun, dayCount });
  }
  return undefined;
}
