import { i18n } from '../../i18n';
import type { ReportColumn } from '../../services/generated/api';
import { sizes, spacing } from '../../theme';
import { formatMetricValue } from '../../utils/metrics';

// These are upper bounds for the mean character width of a bold value and of a bold heading.
const VALUE_CHARACTER_WIDTH = 8.2;
const HEADING_CHARACTER_WIDTH = 6.8;

function estimateColumnWidth({ metric, unit, values, total }: ReportColumn): number {
  const headingLines = i18n.t(`reports.columns.${metric}`).split('\n');
  const textWidth = Math.max(
    ...[...values, total].map(value => formatMetricValue(value, unit).length * VALUE_CHARACTER_WIDTH),
    ...headingLines.map(line => line.length * HEADING_CHARACTER_WIDTH),
  );
  return Math.max(sizes.control, textWidth + spacing.md);
}

/** Splits `columns` into pages that each fit `pageWidth`, so that the table's edge never cuts a column. */
export function splitColumnPages(
  columns: ReportColumn[],
  pageWidth: number,
  scale: number,
): ReportColumn[][] {
  const pages: ReportColumn[][] = [];
  let usedWidth = 0;
  for (const column of columns) {
    const width = estimateColumnWidth(column) * scale;
    const lastPage = pages.at(-1);
    if (lastPage && usedWidth + width <= pageWidth) {
      lastPage.push(column);
      usedWidth += width;
    } else {
      pages.push([column]);
      usedWidth = width;
    }
  }
  return pages;
}
