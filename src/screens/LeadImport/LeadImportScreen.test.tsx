import { screen } from '@testing-library/react-native';

import { buildImportPreview, buildPickedDocument } from '../../../dev/jest/factories/leadImports';
import {
  getLastOptions,
  IMPORT_ROUTE,
  openImport,
  pressUploadButton,
  PREVIEW_ROUTE,
  renderMore,
  TELECALLER,
} from '../../../dev/jest/leadImportSteps';
import { renderApp } from '../../../dev/jest/renderApp';
import { pressButton, selectOption } from '../../../dev/jest/userActions';

async function advanceToOwnersStep() {
  await pressUploadButton('Choose file');
  await pressButton('Continue');
  await pressButton('Continue');
}

async function openOwnersStep() {
  const testContext = await openImport();
  await advanceToOwnersStep();
  return testContext;
}

test('More has no import row for a user without the permission', async () => {
  await renderApp({ path: 'more' });

  await screen.findByText('Profile');
  expect(screen.queryByText('Import leads')).not.toBeOnTheScreen();
});

test('imports with the previewed matches and the chosen owner', async () => {
  const { backend, user } = await openOwnersStep();

  await user.press(await screen.findByRole('checkbox'));
  await pressUploadButton('Import 1 lead');

  expect(await screen.findByText('1 lead imported')).toBeOnTheScreen();
  expect(getLastOptions(backend, IMPORT_ROUTE)).toEqual({
    sheetIndex: 0,
    matches: buildImportPreview().matches,
    ownerIds: [TELECALLER.id],
    id: expect.any(String),
    duplicateChoices: [],
  });
});

test('asks for an owner before importing', async () => {
  const { backend } = await openOwnersStep();

  await pressUploadButton('Import 1 lead');

  expect(await screen.findByText('Choose at least one person')).toBeOnTheScreen();
  expect(backend.getRequests(IMPORT_ROUTE)).toEqual([]);
});

test('keeps the owners when the import fails', async () => {
  const { backend, user } = await openOwnersStep();
  backend.setError(IMPORT_ROUTE, 500, { code: 'internal_error' });

  await user.press(await screen.findByRole('checkbox'));
  await pressUploadButton('Import 1 lead');

  expect(await screen.findByText(/Something went wrong on the server/)).toBeOnTheScreen();
  expect(screen.getByRole('checkbox')).toBeChecked();
});

test('Back returns to the previous step', async () => {
  await openOwnersStep();

  await pressButton('Back');

  expect(await screen.findByText('Step 3 of 4 · Check the rows')).toBeOnTheScreen();
});

test('keeps the owners after a return to the rows step', async () => {
  const { user } = await openOwnersStep();
  await user.press(await screen.findByRole('checkbox'));

  await pressButton('Back');
  await pressButton('Continue');

  expect(await screen.findByRole('checkbox')).toBeChecked();
});

test('View leads opens the list without the earlier search text', async () => {
  const { user } = await renderMore();
  await user.press(await screen.findByRole('tab', { name: 'Leads' }));
  await user.paste(screen.getByRole('searchbox'), 'Rakesh');
  await user.press(screen.getByRole('tab', { name: 'More' }));
  await pressButton(/Import leads/);
  await advanceToOwnersStep();
  await user.press(await screen.findByRole('checkbox'));
  await pressUploadButton('Import 1 lead');

  await pressButton('View leads');

  expect(await screen.findByRole('searchbox')).toHaveDisplayValue('');
});

test('previews again with a corrected match', async () => {
  const { backend } = await openImport();
  await pressUploadButton('Choose file');

  await pressButton(/Model/);
  await selectOption(/Colony/);
  await pressButton('Continue');

  await screen.findByText('Row 2');
  expect(getLastOptions(backend, PREVIEW_ROUTE)).toMatchObject({
    matches: [...buildImportPreview().matches, { field: 'model', columnIndex: 2 }],
  });
});

test('adds a second column to the name', async () => {
  const { backend, user } = await openImport();
  await pressUploadButton('Choose file');

  await pressButton(/^Name/);
  await user.press(await screen.findByRole('checkbox', { name: /Colony/ }));
  await pressButton('Done');
  await pressUploadButton('Continue');

  const { matches } = getLastOptions(backend, PREVIEW_ROUTE);
  expect(matches?.filter(match => match.field === 'customer_name').map(match => match.columnIndex)).toEqual([
    0, 2,
  ]);
});

test('previews again when dates have the month first', async () => {
  const matches = [...buildImportPreview().matches, { field: 'inquiry_date', columnIndex: 2 } as const];
  const { backend, user } = await openImport(buildImportPreview({ matches }));
  await pressUploadButton('Choose file');

  await user.press(await screen.findByRole('switch', { name: /month first/ }));
  await pressUploadButton('Continue');

  expect(getLastOptions(backend, PREVIEW_ROUTE).isMonthFirst).toBe(true);
});

test('asks for a required column that has no match', async () => {
  await openImport(buildImportPreview({ matches: [{ field: 'customer_name', columnIndex: 0 }] }));
  await pressUploadButton('Choose file');

  await pressButton('Continue');

  expect(await screen.findByText('Choose the column for Phone')).toBeOnTheScreen();
});

test('previews another sheet without the matches of the first', async () => {
  const sheetNames = ['May', 'June'];
  const { backend } = await openImport(buildImportPreview({ sheetNames }));
  await pressUploadButton('Choose file');
  backend.setResponse(PREVIEW_ROUTE, buildImportPreview({ sheetNames, sheetIndex: 1, rowCount: 1200 }));

  await selectOption('June');

  expect(await screen.findByText('1,200 rows')).toBeOnTheScreen();
  expect(getLastOptions(backend, PREVIEW_ROUTE)).toEqual({ sheetIndex: 1 });
});

test('shows the row errors when no row is new', async () => {
  const error = { field: 'phone', code: 'scientific_notation', value: '9.87654E+09' } as const;
  const invalidRows = [{ rowNumber: 7, customerName: 'Asha', errors: [error] }];
  await openImport(buildImportPreview({ newCount: 0, newRows: [], invalidRows }));
  await pressUploadButton('Choose file');

  await pressButton('Continue');

  expect(await screen.findByText('Row 7')).toBeOnTheScreen();
  expect(screen.getByText(/Excel shortened the phone to 9.87654E\+09/)).toBeOnTheScreen();
});

test('opens the picker from the rows step when no row is new', async () => {
  const { platform } = await openImport(buildImportPreview({ newCount: 0, newRows: [] }));
  await pressUploadButton('Choose file');
  await pressButton('Continue');

  await pressUploadButton('Choose another file');

  expect(platform.documentPicker.pickSpreadsheet).toHaveBeenCalledTimes(2);
});

test('uploads the same file again after a network failure', async () => {
  const { backend, platform } = await openImport();
  backend.setHandler(PREVIEW_ROUTE, () => null);
  await pressUploadButton('Choose file');
  await screen.findByText('Couldn’t send this file');
  backend.setResponse(PREVIEW_ROUTE, buildImportPreview());

  await pressUploadButton('Try again');

  expect(await screen.findByText('Step 2 of 4 · Check the columns')).toBeOnTheScreen();
  expect(platform.documentPicker.pickSpreadsheet).toHaveBeenCalledTimes(1);
});

test.each([
  [{ code: 'import_password_protected' }, /has a password/],
  [{ code: 'import_malformed_row', rowNumber: 12 }, /Row 12 has a stray quotation mark/],
  [{ code: 'import_unsupported_format', formatName: 'vCard' }, /contacts file \(vCard\)/],
  [{ code: 'import_unsupported_format', formatName: 'PDF' }, /in PDF format/],
  [{ code: 'request_too_large' }, /larger than 5 MB/],
] as const)('explains a file rejected with %j', async (error, expectedText) => {
  const { backend } = await openImport();
  backend.setError(PREVIEW_ROUTE, 422, error);

  await pressUploadButton('Choose file');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('rejects a file over 5 MB without uploading it', async () => {
  const { backend, platform } = await openImport();
  platform.documentPicker.pickSpreadsheet.mockResolvedValue(
    buildPickedDocument({ sizeBytes: 5 * 1024 * 1024 + 1 }),
  );

  await pressUploadButton('Choose file');

  expect(await screen.findByText(/larger than 5 MB/)).toBeOnTheScreen();
  expect(backend.getRequests(PREVIEW_ROUTE)).toEqual([]);
});

test('explains a file that the picker cannot open', async () => {
  const { platform } = await openImport();
  platform.documentPicker.pickSpreadsheet.mockRejectedValue(new Error('ENOSPC'));

  await pressUploadButton('Choose file');

  expect(await screen.findByText(/The file couldn’t be opened/)).toBeOnTheScreen();
});

test('deletes its copy of the file when the screen closes', async () => {
  const { platform } = await openImport();
  const document = buildPickedDocument();
  platform.documentPicker.pickSpreadsheet.mockResolvedValue(document);
  await pressUploadButton('Choose file');
  await pressButton('Back');
  expect(document.deleteCopy).not.toHaveBeenCalled();

  await pressButton('Back');

  expect(document.deleteCopy).toHaveBeenCalledTimes(1);
});
