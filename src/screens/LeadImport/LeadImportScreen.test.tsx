import { act, screen } from '@testing-library/react-native';

import { FakeBackend, type Route } from '../../../dev/jest/FakeBackend';
import {
  buildImportPreview,
  buildImportResult,
  buildPickedDocument,
} from '../../../dev/jest/factories/leadImports';
import { buildProfile } from '../../../dev/jest/factories/users';
import { renderApp } from '../../../dev/jest/renderApp';
import { pressButton, selectOption } from '../../../dev/jest/userActions';

const PREVIEW_ROUTE = 'POST /lead-imports/preview';
const IMPORT_ROUTE = 'POST /lead-imports';
const TELECALLER = buildProfile();

function renderMore(preview = buildImportPreview()) {
  const profile = buildProfile({ name: 'Vikram Sethi', role: 'manager' });
  profile.permissions.canImportLeads = true;
  const backend = new FakeBackend()
    .setResponse('GET /users', [TELECALLER, buildProfile({ name: 'Former Colleague', active: false })])
    .setResponse(PREVIEW_ROUTE, preview)
    .setResponse(IMPORT_ROUTE, buildImportResult());
  return renderApp({ path: 'more', profile, backend });
}

async function openImport(preview = buildImportPreview()) {
  const testContext = await renderMore(preview);
  await pressButton(/Import leads/);
  return testContext;
}

/** The response changes the navigator's back handling, so it must be rendered inside `act`. */
async function pressUploadButton(name: string): Promise<void> {
  await pressButton(name);
  await act(() => jest.advanceTimersByTimeAsync(100));
}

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

function getLastOptions(backend: FakeBackend, route: Route): unknown {
  const form = backend.getRequests(route).at(-1)?.body as FormData;
  return JSON.parse(String(form.getAll('options')[0]));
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

  await pressButton(/Address/);
  await selectOption(/Colony/);
  await pressButton('Continue');

  await screen.findByText('Row 2');
  expect(getLastOptions(backend, PREVIEW_ROUTE)).toMatchObject({
    matches: [...buildImportPreview().matches, { field: 'address', columnIndex: 2 }],
  });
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
