import { splitColumnPages } from './columnPages';
import type { ReportColumn } from '../../services/generated/api';

const COLUMNS: ReportColumn[] = [
  { metric: 'leads_added', unit: 'items', values: [7], total: 7 },
  { metric: 'leads_lost', unit: 'items', values: [2], total: 2 },
  { metric: 'amount_paid', unit: 'paise', values: [100], total: 123_456_700 },
];

test.each([
  { pageWidth: 220, scale: 1, expectedCounts: [3] },
  { pageWidth: 150, scale: 1, expectedCounts: [2, 1] },
  { pageWidth: 220, scale: 1.3, expectedCounts: [2, 1] },
  { pageWidth: 40, scale: 1, expectedCounts: [1, 1, 1] },
])(
  'pages hold $expectedCounts whole columns for pageWidth=$pageWidth and scale=$scale',
  ({ pageWidth, scale, expectedCounts }) => {
    expect(splitColumnPages(COLUMNS, pageWidth, scale).map(page => page.length)).toEqual(expectedCounts);
  },
);
