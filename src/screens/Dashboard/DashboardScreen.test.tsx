import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Path } from 'react-native-svg';

import { buildDashboard, JUNE } from '../../../dev/jest/factories/reports';
import { buildUserReference } from '../../../dev/jest/factories/users';
import { renderApp } from '../../../dev/jest/renderApp';
import { createReportsBackend, renderDashboard } from '../../../dev/jest/renderReports';
import { pickDate, pressButton, selectOption } from '../../../dev/jest/userActions';

async function applyCustomEndDate(endDate) {
  await selectOption('Custom');
  await pickDate('To', `${endDate}T00:00`);
  await pressButton('Apply');
}

test('hides the tab from a user who may not view reports', async () => {
  await renderApp();

  expect(await screen.findByRole('tab', { name: 'More' })).toBeOnTheScreen();
  expect(screen.queryByRole('tab', { name: 'Dashboard' })).toBeNull();
});

test('shows the change from the previous period', async () => {
  await renderDashboard();

  expect(await screen.findByLabelText('Conversion: 75%, up 12 pts')).toBeOnTheScreen();
  expect(screen.getByLabelText('Days to certificate: 5.2, down 0.8')).toBeOnTheScreen();
});

test('shows the rupees paid and the tonnes received', async () => {
  await renderDashboard();

  expect(await screen.findByLabelText('Paid to sellers: ₹6.4 L, up 28%')).toBeOnTheScreen();
  expect(screen.getByLabelText('Weight received: 24.3 t, up 22%')).toBeOnTheScreen();
});

test('shows a dash without a trend for an empty rate', async () => {
  const dashboard = buildDashboard({ conversionRate: { value: null, previousValue: 0.75 } });

  await renderDashboard(createReportsBackend().setResponse('GET /dashboard', dashboard));

  expect(await screen.findByLabelText('Conversion: —')).toBeOnTheScreen();
});

async function layOutChart() {
  const chart = await screen.findByRole('adjustable');
  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 300 } } });
  return chart;
}

test('marks the value of the unfinished week', async () => {
  await renderDashboard();

  expect(await screen.findByLabelText('15–21 Jun · so far: 4')).toBeOnTheScreen();
});

test('draws the line to the unfinished week dashed', async () => {
  await renderDashboard();

  const paths = (await layOutChart()).findAllByType(Path);

  expect(paths.map(path => path.props.strokeDasharray)).toContainEqual([3, 5]);
});

test('shows the value of the touched week', async () => {
  await renderDashboard();

  fireEvent(await layOutChart(), 'responderGrant', { nativeEvent: { locationX: 40 } });

  expect(screen.getByLabelText('8–14 Jun: 0')).toBeOnTheScreen();
});

test('a screen reader steps to the previous week', async () => {
  await renderDashboard();
  const chart = await layOutChart();

  fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });

  expect(chart).toHaveAccessibilityValue({ text: '8–14 Jun: 0' });
});

test('requests this month, then the selected week', async () => {
  const { backend } = await renderDashboard();

  await selectOption('Week');

  expect(backend.getRequests('GET /dashboard')).toMatchObject([
    { params: JUNE },
    { params: { startDate: '2026-06-15', endDate: '2026-06-21' } },
  ]);
});

test('requests a custom range', async () => {
  const { backend } = await renderDashboard();

  await applyCustomEndDate('2026-06-10');

  expect(backend.getRequests('GET /dashboard').at(-1)?.params).toEqual({ ...JUNE, endDate: '2026-06-10' });
});

test('rejects a custom range that ends before it starts', async () => {
  await renderDashboard();

  await applyCustomEndDate('2026-05-31');

  expect(await screen.findByText('Choose a date on or after the start date')).toBeOnTheScreen();
});

test.each([
  [/^Open leads: 128/, 'GET /leads', { status: 'open' }],
  [/^Vehicles in process: 6/, 'GET /vehicles', { inProcess: true }],
  ['Collected: 6', 'GET /vehicles', { stage: 'collected' }],
  [/^Conversion:/, 'GET /reports/records', { figure: 'conversion_rate', ...JUNE }],
  [/^Days to certificate/, 'GET /reports/records', { figure: 'days_to_certificate', ...JUNE }],
  [/^Paid to sellers/, 'GET /reports/records', { figure: 'amount_paid', ...JUNE }],
  [/^Weight received/, 'GET /reports/records', { figure: 'weight_received', ...JUNE }],
  [
    /so far: 4$/,
    'GET /reports/records',
    { figure: 'vehicles_closed', startDate: '2026-06-15', endDate: '2026-06-21' },
  ],
] as const)('the count %s opens its filtered list', async (label, route, expectedParams) => {
  const { user, backend } = await renderDashboard();

  await user.press(await screen.findByLabelText(label));

  expect(backend.getRequests(route).at(-1)?.params).toMatchObject(expectedParams);
});

test.each([
  ['19 added', 'GET /reports/records', { figure: 'leads_added', ...JUNE }],
  ['3 overdue', 'GET /vehicles', { overdue: true }],
] as const)('the badge %s opens its own records', async (label, route, expectedParams) => {
  const { user, backend } = await renderDashboard();

  await user.press(await screen.findByText(label));

  expect(backend.getRequests(route).at(-1)?.params).toMatchObject(expectedParams);
});

test('a screen reader opens the records of a badge through an action of its card', async () => {
  const { backend } = await renderDashboard();
  const card = await screen.findByLabelText(/^Vehicles in process/);

  await act(async () => fireEvent(card, 'accessibilityAction', { nativeEvent: { actionName: 'openBadge' } }));

  expect(backend.getRequests('GET /vehicles').at(-1)?.params).toMatchObject({ overdue: true });
});

test('an overdue count opens the overdue tasks of that assignee', async () => {
  const assignee = buildUserReference('Imran Khan');
  const dashboard = buildDashboard({ overdueTasks: [{ assignee, overdueCount: 2, unfinishedCount: 5 }] });
  const { user, backend } = await renderDashboard(
    createReportsBackend().setResponse('GET /dashboard', dashboard),
  );

  await user.press(await screen.findByLabelText('Imran Khan: 2 of 5'));

  expect(backend.getRequests('GET /tasks').at(-1)?.params).toMatchObject({
    view: 'team',
    overdue: true,
    assigneeId: assignee.id,
  });
});

test('a count opens its list without the earlier search text', async () => {
  const { user } = await renderDashboard();
  await user.press(await screen.findByRole('tab', { name: 'Leads' }));
  await user.paste(screen.getByPlaceholderText(/name/i), 'Rakesh');
  await user.press(screen.getByRole('tab', { name: 'Dashboard' }));

  await user.press(screen.getByLabelText(/^Open leads: 128/));

  expect(screen.getByPlaceholderText(/name/i)).toHaveDisplayValue('');
});

test('loads after a retry', async () => {
  const { user, backend } = await renderDashboard(
    createReportsBackend().setError('GET /dashboard', 500, { code: 'internal_error' }),
  );
  const retryButton = await screen.findByRole('button', { name: 'Try again' });
  backend.setResponse('GET /dashboard', buildDashboard());

  await user.press(retryButton);

  expect(await screen.findByText('128')).toBeOnTheScreen();
});

test('shows Live only while the socket is connected', async () => {
  const { socketServer } = await renderDashboard();
  await screen.findByText('128');

  await act(async () => socketServer.getLastSocket().acceptConnection());
  expect(await screen.findByText('Live')).toBeOnTheScreen();

  await act(async () => socketServer.getLastSocket().closeConnection());
  expect(await screen.findByText('Not live')).toBeOnTheScreen();
});

test('shows Not live with a connected socket when the figures fail to load', async () => {
  const { socketServer } = await renderDashboard(
    createReportsBackend().setError('GET /dashboard', 500, { code: 'internal_error' }),
  );
  await screen.findByText('Couldn’t load the dashboard');

  await act(async () => socketServer.getLastSocket().acceptConnection());

  expect(await screen.findByText('Not live')).toBeOnTheScreen();
});

test('keeps the figures on screen while a tick refetches them', async () => {
  const { backend, socketServer } = await renderDashboard();
  await screen.findByText('128');
  await act(async () => socketServer.getLastSocket().acceptConnection());
  const pendingHandler = jest.fn(() => new Promise<null>(() => {}));
  backend.setHandler('GET /dashboard', pendingHandler);

  await act(async () => socketServer.getLastSocket().emitEvent({ type: 'dashboard.tick' }));

  await waitFor(() => expect(pendingHandler).toHaveBeenCalled());
  expect(screen.getByText('128')).toBeOnTheScreen();
});
