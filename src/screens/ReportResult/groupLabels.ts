import { getYear, parseISO } from 'date-fns';

import { i18n } from '../../i18n';
import type { ReportGroup } from '../../services/generated/api';
import { formatPeriod } from '../../utils/dateRanges';

export function formatGroupLabel(
  { period, source, stage, category, lostReason, name }: ReportGroup,
  { includeYear = true } = {},
): string {
  if (period) {
    return formatPeriod(period, { includeYear });
  }
  if (source) {
    return i18n.t(`leads.sources.${source}`);
  }
  if (stage) {
    return i18n.t(`stages.names.${stage}`);
  }
  if (category) {
    return i18n.t(category === 'none' ? 'reports.result.noCategory' : `leads.categories.${category}`);
  }
  if (lostReason) {
    return i18n.t(
      lostReason === 'none' ? 'reports.result.noReason' : `leads.status.lostReasons.${lostReason}`,
    );
  }
  return name ?? i18n.t('reports.result.noDepartment');
}

/** Returns the group labels, without the year if all days or weeks are in the same year. */
export function formatGroupLabels(groups: ReportGroup[]): string[] {
  const dates = groups.flatMap(({ period }) => (period ? [period.startDate, period.endDate] : []));
  const years = new Set(dates.map(date => getYear(parseISO(date))));
  return groups.map(group => formatGroupLabel(group, { includeYear: years.size > 1 }));
}
