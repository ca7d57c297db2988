import type { PickedDocument } from '../../../src/platform/documentPicker';
import type { ImportPreview, ImportResult } from '../../../src/services/generated/api';

export function buildPickedDocument(overrides: Partial<PickedDocument> = {}): PickedDocument {
  return {
    fileName: 'Leads.xlsx',
    sizeBytes: 20_000,
    appendToForm: form => form.append('file', 'Leads.xlsx'),
    deleteCopy: jest.fn(async () => {}),
    ...overrides,
  };
}

export function buildImportPreview(overrides: Partial<ImportPreview> = {}): ImportPreview {
  return {
    sheetNames: [],
    sheetIndex: 0,
    columns: [
      { index: 0, letter: 'A', header: 'Party Name', sampleValue: 'Asha Verma' },
      { index: 1, letter: 'B', header: 'Mobile No.', sampleValue: '9876543210' },
      { index: 2, letter: 'C', header: 'Colony', sampleValue: 'Saket' },
    ],
    matches: [
      { field: 'customer_name', columnIndex: 0 },
      { field: 'phone', columnIndex: 1 },
    ],
    requiredFields: ['customer_name', 'phone'],
    rowCount: 1,
    newCount: 1,
    duplicateCount: 0,
    newRows: [{ rowNumber: 2, customerName: 'Asha Verma', phone: '98765 43210', source: 'other' }],
    duplicateRows: [],
    invalidRows: [],
    ...overrides,
  };
}

export function buildImportResult(): ImportResult {
  return {
    importedCount: 1,
    duplicateCount: 0,
    invalidCount: 0,
    firstFollowUpAt: null,
    lastFollowUpAt: null,
  };
}
