import { fireEvent, screen } from '@testing-library/react-native';

import { buildReportResult, buildSavedReport, JUNE, MAY } from '../../../dev/jest/factories/reports';
import { createReportsBackend, renderSavedReports } from '../../../dev/jest/renderReports';
import { fillField, selectOption } from '../../../dev/jest/userActions';

const REPORT = buildSavedReport();
const FILE = { fileName: 'Leads.xlsx', mediaType: 'application/x-test', contentBase64: 'UEsDBA==' };

async function openReport(result = buildReportResult()) {
  const testContext = await renderSavedReports(
    createReportsBackend([REPORT])
      .setResponse('POST /reports/run', result)
      .setResponse('POST /reports/export', { ...FILE, result }),
  );
  await testContext.user.press(await screen.findByText(REPORT.name));
  return testContext;
}

async function changeRangeToThisMonth(user) {
  await user.press(screen.getByLabelText('Edit'));
  await selectOption('This month');
  await user.press(screen.getByLabelText('Show report'));
}

test('shows totals, and a dash for an empty rate', async () => {
  await openReport();

  expect(await screen.findByLabelText('Total, Leads added: 1,427')).toBeOnTheScreen();
  expect(screen.getByLabelText('Walk-in, Conversion rate: —')).toBeOnTheScreen();
});

test('explains how the conversion rate is computed', async () => {
  await openReport();

  expect(await screen.findByText(/^Rate is converted ÷/)).toBeOnTheScreen();
});

test('charts the metric whose heading is pressed', async () => {
  await openReport();

  await selectOption('Conversion rate');

  expect(screen.getByLabelText('Call: 58%')).toBeOnTheScreen();
});

test('draws a line over time that keeps an empty month and omits a future one', async () => {
  await openReport(
    buildReportResult({
      groups: [MAY, JUNE, { startDate: '2026-07-01', endDate: '2026-07-31' }].map(period => ({ period })),
      columns: [{ metric: 'leads_added', unit: 'items', values: [0, 4, 0], total: 4 }],
    }),
  );

  const chart = await screen.findByRole('adjustable');
  expect(chart).toHaveAccessibilityValue({ text: 'Jun 2026 · so far: 4' });

  fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });

  expect(chart).toHaveAccessibilityValue({ text: 'May 2026: 0' });
});

test('says that a deleted department no longer filters the report', async () => {
  const report = buildSavedReport({ filters: { departmentId: REPORT.id } });
  const { user } = await renderSavedReports(createReportsBackend([report]));

  await user.press(await screen.findByText(report.name));

  expect(await screen.findByText(/^This report’s department was deleted/)).toBeOnTheScreen();
});

test.each([
  { width: 300, expectedHintCount: 0 },
  { width: 80, expectedHintCount: 1 },
])(
  'shows $expectedHintCount swipe hints in a viewport of width=$width',
  async ({ width, expectedHintCount }) => {
    await openReport();
    const cell = await screen.findByLabelText('Total, Leads added: 1,427');

    fireEvent(cell, 'layout', { nativeEvent: { layout: { width } } });

    expect(screen.queryAllByText('Swipe for more columns')).toHaveLength(expectedHintCount);
  },
);

test('explains an empty result', async () => {
  await openReport(buildReportResult({ isEmpty: true }));

  expect(await screen.findByText(/^Nothing matches in 1–31 May 2026/)).toBeOnTheScreen();
});

test('passes the exported file to the share sheet', async () => {
  const { user, platform } = await openReport();

  await user.press(screen.getByLabelText('Export'));

  expect(platform.shareSheet.shareFile).toHaveBeenCalledWith(expect.objectContaining(FILE));
});

test('shows the figures of the exported file', async () => {
  const { user, backend } = await openReport();
  await screen.findByLabelText('Total, Leads added: 1,427');
  const result = buildReportResult();
  result.columns[0].total = 1428;
  backend.setResponse('POST /reports/export', { ...FILE, result });

  await user.press(screen.getByLabelText('Export'));

  expect(await screen.findByLabelText('Total, Leads added: 1,428')).toBeOnTheScreen();
});

test('renames the report that a lost response had saved', async () => {
  const { user, backend } = await openReport();
  await changeRangeToThisMonth(user);
  await user.press(screen.getByLabelText('Save changes'));
  await user.press(screen.getByLabelText('Save as new'));
  const [{ id }] = backend.getBodies('POST /saved-reports');
  backend
    .setError('POST /saved-reports', 409, { code: 'id_conflict' })
    .setResponse(`PUT /saved-reports/${id}`, { ...REPORT, id });
  await fillField('Report name', 'June leads');
  await user.press(screen.getByLabelText('Save as new'));
  await screen.findByText('Your first attempt was saved');

  await user.press(screen.getByLabelText('Save'));

  expect(backend.getBodies(`PUT /saved-reports/${id}`)).toMatchObject([{ name: 'June leads' }]);
});

test('reports a file that cannot be shared', async () => {
  const { user, platform } = await openReport();
  platform.shareSheet.shareFile.mockRejectedValue(new Error('ENOSPC'));

  await user.press(screen.getByLabelText('Export'));

  expect(await screen.findByText(/^Couldn’t share the file/)).toBeOnTheScreen();
});

test.each([
  ['Save', `PUT /saved-reports/${REPORT.id}`],
  ['Save as new', 'POST /saved-reports'],
] as const)('%s sends the edited definition', async (buttonName, route) => {
  const { user, backend } = await openReport();
  backend.setResponse(route, { ...REPORT, ...JUNE });
  await changeRangeToThisMonth(user);

  await user.press(screen.getByLabelText('Save changes'));
  await user.press(screen.getByLabelText(buttonName));

  expect(backend.getRequests(route)).toMatchObject([{ body: { name: REPORT.name, ...JUNE } }]);
});

test('asks before discarding the edits of a saved report', async () => {
  const { user } = await openReport();
  await changeRangeToThisMonth(user);

  await user.press(screen.getByLabelText('Back'));

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});
