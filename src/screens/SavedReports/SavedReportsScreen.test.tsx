import { act, screen } from '@testing-library/react-native';

import { buildSavedReport, MAY } from '../../../dev/jest/factories/reports';
import { buildProfile } from '../../../dev/jest/factories/users';
import { createReportsBackend, renderSavedReports } from '../../../dev/jest/renderReports';
import { fillField, pressButton } from '../../../dev/jest/userActions';

const REPORT = buildSavedReport({ filters: { source: 'website' } });

async function selectReportAction(name) {
  const testContext = await renderSavedReports(createReportsBackend([REPORT]));
  await testContext.user.press(await screen.findByLabelText('Actions for Leads by source'));
  await testContext.user.press(screen.getByRole('button', { name }));
  return testContext;
}

test('renaming keeps the definition', async () => {
  const { backend } = await selectReportAction('Rename');
  backend.setResponse(`PUT /saved-reports/${REPORT.id}`, REPORT);

  await fillField('Report name', 'May leads');
  await pressButton('Save');

  expect(backend.getRequests(`PUT /saved-reports/${REPORT.id}`)).toMatchObject([
    { body: { name: 'May leads', ...MAY, filters: { source: 'website' } } },
  ]);
});

test('keeps the typed name when the server is unreachable', async () => {
  await selectReportAction('Rename');

  await fillField('Report name', 'May leads');
  await pressButton('Save');

  expect(await screen.findByText(/^Can’t reach the server/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Report name')).toHaveDisplayValue('May leads');
});

test('deleting the last report shows the empty state', async () => {
  const { backend } = await selectReportAction('Delete');
  backend
    .setResponse(`DELETE /saved-reports/${REPORT.id}`, '')
    .setResponse('GET /saved-reports', { items: [], nextCursor: null });

  await pressButton('Delete');

  expect(await screen.findByText('No saved reports yet')).toBeOnTheScreen();
});

test('closes when a role change removes the permission to view reports', async () => {
  const { backend, platform } = await renderSavedReports();
  await screen.findByText('Leads by source');
  backend.setResponse('GET /me', buildProfile());

  await act(async () => platform.appLifecycle.emit(true));

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
  expect(screen.queryByText('Leads by source')).toBeNull();
});
