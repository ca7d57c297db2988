import { i18n } from '../../i18n';
import type { ReportGroup } from '../../services/generated/api';
import { formatPeriod } from '../../utils/dateRanges';

export function formatGroupLabel({ period, source, stage, name }: ReportGroup): string {
  if (period) {
    return formatPeriod(period);
  }
  if (source) {
    return i18n.t(`leads.sources.${source}`);
  }
  if (stage) {
    return i18n.t(`stages.names.${stage}`);
  }
  return name ?? i18n.t('reports.result.noDepartment');
}
