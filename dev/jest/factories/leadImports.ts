import type { PickedDocument } from '../../../src/platform/documentPicker';
import type { ImportPreview, ImportResult, ValidRow } from '../../../src/services/generated/api';

export function buildPickedDocument(overrides: Partial<PickedDocument> = {}): PickedDocument {
  return {
    fileName: 'Leads.xlsx',
    sizeBytes: 20_000,
    appendToForm: form => form.append('file', 'Leads.xlsx'),
    deleteCopy: jest.fn(async () => {}),
    ...overrides,
  };
}

export function buildValidRow(overrides: Partial<ValidRow> = {}): ValidRow {
  return {
    rowNumber: 2,
    customerName: 'Asha Verma',
    phones: ['98765 43210'],
    registrationNumber: null,
    category: null,
    make: '',
    model: '',
    year: null,
    fuel: null,
    quotedPricePaise: null,
    address: '',
    inquiryDate: null,
    status: 'new',
    ownerName: null,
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
    multiColumnFields: ['customer_name', 'phone', 'address', 'notes'],
    rowCount: 1,
    newCount: 1,
    ownerlessCount: 1,
    importedBeforeCount: 0,
    newRows: [buildValidRow()],
    importedBeforeRows: [],
    wonRows: [],
    unrecognizedCells: [],
    unknownStatuses: [],
    duplicateRows: [],
    invalidRows: [],
    ...overrides,
  };
}

export function buildImportResult(): ImportResult {
  return {
    importedCount: 1,
    lostCount: 0,
    importedBeforeCount: 0,
    wonCount: 0,
    duplicateCount: 0,
    invalidCount: 0,
    firstFollowUpAt: null,
    lastFollowUpAt: null,
  };
}
