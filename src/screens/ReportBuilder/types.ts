import type { ReportDefinition, ReportOptions } from '../../services/generated/api';

export interface SectionProps {
  definition: ReportDefinition;
  options: ReportOptions;
  onChange(changedFields: Partial<ReportDefinition>): void;
}
