import { screen } from '@testing-library/react-native';

import { buildComplianceProfile, buildExportedFile } from '../../../dev/jest/factories/records';
import { renderApp } from '../../../dev/jest/renderApp';
import { pressButton, selectOption } from '../../../dev/jest/userActions';
import errors from '../../i18n/en/errors.json';

async function openRegister() {
  const testContext = await renderApp({ path: 'more', profile: buildComplianceProfile() });
  await pressButton(/Vehicle register/);
  return testContext;
}

test('shares the register for the selected date and range', async () => {
  const { backend, platform } = await openRegister();
  backend.setResponse('POST /vehicle-register', buildExportedFile());

  await selectOption('Certified');
  await selectOption('Last month');
  await pressButton('Share spreadsheet');

  expect(backend.getRequests('POST /vehicle-register')).toMatchObject([
    { body: { dateField: 'certificate_issued', startDate: '2026-05-01', endDate: '2026-05-31' } },
  ]);
  expect(platform.shareSheet.shareFile).toHaveBeenCalledWith(buildExportedFile());
});

test('explains a rejected range and shares nothing', async () => {
  const { backend, platform } = await openRegister();
  backend.setError('POST /vehicle-register', 422, { code: 'range_too_long' });

  await pressButton('Share spreadsheet');

  expect(await screen.findByText(errors.range_too_long)).toBeOnTheScreen();
  expect(platform.shareSheet.shareFile).not.toHaveBeenCalled();
});
