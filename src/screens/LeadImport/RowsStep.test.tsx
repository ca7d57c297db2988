import { screen } from '@testing-library/react-native';

import {
  buildImportPreview,
  buildImportResult,
  buildValidRow,
} from '../../../dev/jest/factories/leadImports';
import {
  getLastOptions,
  IMPORT_ROUTE,
  openImport,
  pressUploadButton,
  PREVIEW_ROUTE,
} from '../../../dev/jest/leadImportSteps';
import { fillField, pressButton, selectOption } from '../../../dev/jest/userActions';
import type { DuplicateRow, ImportPreview, InvalidRow } from '../../services/generated/api';

function buildDuplicate(rowNumber: number, isSameVehicle: boolean): DuplicateRow {
  const match = { ...buildValidRow({ customerName: 'A. Verma' }), rowNumber: null };
  return { row: buildValidRow({ rowNumber, ownerName: 'Priya Nair' }), match, isSameVehicle };
}

function buildInvalidRow(value: string): InvalidRow {
  return { rowNumber: 7, customerName: 'Om', errors: [{ field: 'phone', code: 'invalid_phone', value }] };
}

async function openRows(overrides: Partial<ImportPreview> = {}) {
  const testContext = await openImport(buildImportPreview({ ownerlessCount: 0, ...overrides }));
  await pressUploadButton('Choose file');
  await pressButton('Continue');
  return testContext;
}

async function correctPhone(phone: string, nextPreview: Partial<ImportPreview> = {}) {
  const testContext = await openRows({ invalidRows: [buildInvalidRow('98765')] });
  testContext.backend.setResponse(PREVIEW_ROUTE, buildImportPreview({ ownerlessCount: 0, ...nextPreview }));
  await selectOption('To fix · 1');
  await pressButton('Fix row 7');
  await fillField('Phone', phone);
  await pressUploadButton('Save');
  return testContext;
}

test('shows the date of a row in words', async () => {
  await openRows({ newRows: [buildValidRow({ inquiryDate: '2026-04-03' })] });

  expect(await screen.findByText('3 Apr 2026')).toBeOnTheScreen();
});

test('shows a possible duplicate beside its match', async () => {
  await openRows({ duplicateRows: [buildDuplicate(3, true)] });

  await selectOption('Possible duplicates · 1');

  expect(await screen.findByText('A. Verma')).toBeOnTheScreen();
});

test('switches a possible duplicate on only for another vehicle', async () => {
  await openRows({ duplicateRows: [buildDuplicate(3, true), buildDuplicate(4, false)] });

  await selectOption('Possible duplicates · 2');

  expect(await screen.findByRole('switch', { name: /Import row 3/ })).not.toBeChecked();
  expect(screen.getByRole('switch', { name: /Import row 4/ })).toBeChecked();
});

test('imports a possible duplicate that the user switched on', async () => {
  const { backend, user } = await openRows({ duplicateRows: [buildDuplicate(3, true)] });
  await selectOption('Possible duplicates · 1');

  await user.press(await screen.findByRole('switch'));
  await pressButton('Continue');
  await pressUploadButton('Import 2 leads');

  expect(getLastOptions(backend, IMPORT_ROUTE).duplicateChoices).toEqual([
    { rowNumber: 3, isImported: true },
  ]);
});

test('imports with a correction', async () => {
  const { backend } = await correctPhone('9876543210');

  await pressButton('Continue');
  await pressUploadButton('Import 1 lead');

  expect(getLastOptions(backend, IMPORT_ROUTE).corrections).toEqual([
    { rowNumber: 7, field: 'phone', value: '9876543210' },
  ]);
});

test('shows the error of an invalid correction on its field', async () => {
  await correctPhone('123', { invalidRows: [buildInvalidRow('123')] });

  expect(await screen.findByHintText(/“123” isn’t a phone number/)).toHaveDisplayValue('123');
});

test('previews again with the meaning of an unknown status', async () => {
  const { backend, user } = await openRows({ unknownStatuses: ['Closed'] });

  await user.press(await screen.findByRole('link', { name: /Choose what they mean/ }));
  await selectOption('Lost');
  await pressUploadButton('Save');

  expect(getLastOptions(backend, PREVIEW_ROUTE).statusChoices).toEqual([{ text: 'Closed', status: 'lost' }]);
});

test('lists a won row as not imported', async () => {
  await openRows({ wonRows: [{ rowNumber: 9, customerName: 'Om' }] });

  await selectOption('Won · 1');

  expect(await screen.findByText('Row 9')).toBeOnTheScreen();
  expect(screen.getByText(/so they are not imported/)).toBeOnTheScreen();
});

test('retries a lost response with the same id', async () => {
  const { backend } = await openRows();
  backend.setHandler(IMPORT_ROUTE, () => null);
  await pressButton('Continue');
  await pressUploadButton('Import 1 lead');
  const firstOptions = getLastOptions(backend, IMPORT_ROUTE);
  backend.setResponse(IMPORT_ROUTE, buildImportResult());

  await pressUploadButton('Import 1 lead');

  await screen.findByText('1 lead imported');
  expect(getLastOptions(backend, IMPORT_ROUTE)).toEqual(firstOptions);
});

test('shows what an earlier attempt imported when the retry differs', async () => {
  const { backend } = await openRows();
  backend.setError(IMPORT_ROUTE, 409, { code: 'id_conflict' });
  backend.setResponse(
    PREVIEW_ROUTE,
    buildImportPreview({ newCount: 0, newRows: [], importedBeforeCount: 1 }),
  );
  await pressButton('Continue');

  await pressUploadButton('Import 1 lead');

  expect(await screen.findByText('Your first attempt was saved')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Imported before · 1' })).toBeChecked();
});
