import { createContext } from 'react';

import type { DateFormatter } from '../utils/DateFormatter';
import { useRequiredContext } from '../utils/useRequiredContext';

export const DateFormatterContext = createContext<DateFormatter | null>(null);

/** Returns the formatter, and re-renders the caller every minute so that relative times stay correct. */
export function useDateFormatter(): DateFormatter {
  return useRequiredContext(DateFormatterContext, 'DateFormatterContext');
}
