import { formatNumber } from '../../utils/formatting';

/** Returns translation options: `count` selects the plural form, and `formattedCount` is displayed. */
export function formatCount(count: number) {
  return { count, formattedCount: formatNumber(count) };
}
