import { i18n } from '../i18n';
import type { ReportDefinition } from '../services/generated/api';

/** Returns only the definition's fields, in a fixed order, with null for each unset filter. */
export function normalizeDefinition({
  metrics,
  startDate,
  endDate,
  groupBy,
  filters = {},
}: ReportDefinition) {
  const { ownerId = null, departmentId = null, source = null, stage = null } = filters;
  return { metrics, startDate, endDate, groupBy, filters: { ownerId, departmentId, source, stage } };
}

export function isSameDefinition(left: ReportDefinition, right: ReportDefinition): boolean {
  return JSON.stringify(normalizeDefinition(left)) === JSON.stringify(normalizeDefinition(right));
}

/** Returns text such as "Leads added by source": the first metric and the grouping. */
export function buildDefaultName({ metrics: [metric], groupBy }: ReportDefinition): string {
  return i18n.t('reports.defaultName', {
    metric: metric && i18n.t(`reports.metrics.${metric}`),
    grouping: i18n.t(`reports.groupingNouns.${groupBy}`),
  });
}
