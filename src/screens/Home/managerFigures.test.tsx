import { screen } from '@testing-library/react-native';

import { buildReportViewer } from '../../../dev/jest/factories/reports';
import { buildHome } from '../../../dev/jest/factories/tasks';
import { buildVehicle } from '../../../dev/jest/factories/vehicles';
import { renderApp } from '../../../dev/jest/renderApp';
import { createReportsBackend } from '../../../dev/jest/renderReports';
import { pressButton } from '../../../dev/jest/userActions';

const TODAY = { startDate: '2026-06-15', endDate: '2026-06-15' };

function openManagerHome() {
  const home = buildHome({
    pickupProgress: { scheduled: 0, enRoute: 0, collected: 0, failed: 0, unbooked: 1 },
    dayFigures: {
      newLeadCount: 4,
      receivedWeightKg: 640,
      unpaidPaise: 100_000,
      overdueVehicleCount: 2,
      heldVehicleCount: 1,
      incompleteVehicleCount: 5,
    },
  });
  const backend = createReportsBackend().setResponse('GET /home', {
    ...home,
    counts: { ...home.counts, teamTasks: 3 },
  });
  const { permissions, ...profile } = buildReportViewer();
  return renderApp({
    path: 'home',
    profile: { ...profile, permissions: { ...permissions, canBookPickups: true, canExportRecords: true } },
    backend,
  });
}

test.each([
  [/New leads$/, 'GET /reports/records', { figure: 'leads_added', ...TODAY }],
  [/Received today$/, 'GET /reports/records', { figure: 'weight_received', ...TODAY }],
  [/^₹1,000/, 'GET /vehicles', { unpaid: true }],
  [/Overdue vehicles/, 'GET /vehicles', { overdue: true }],
  [/Vehicles on hold/, 'GET /vehicles', { held: true }],
  [/Missing records/, 'GET /missing-records', {}],
  [/Overdue team tasks/, 'GET /home/team-tasks', {}],
] as const)('%s opens the records that it counts', async (label, route, expectedParams) => {
  const { backend } = await openManagerHome();

  await pressButton(label);

  expect(backend.getRequests(route).at(-1)?.params).toMatchObject(expectedParams);
});

test('a count opens Vehicles without the earlier search text', async () => {
  const { user, backend } = await openManagerHome();
  await user.press(await screen.findByRole('tab', { name: 'Vehicles' }));
  await user.paste(screen.getByRole('searchbox'), 'Rakesh');
  await user.press(screen.getByRole('tab', { name: 'Home' }));

  await pressButton(/Overdue vehicles/);

  expect(backend.getRequests('GET /vehicles').at(-1)?.params).toMatchObject({ overdue: true, search: '' });
});

test('Pickups to book opens the vehicles that need one', async () => {
  const { backend } = await openManagerHome();
  const { id, subject, stageEnteredAt } = buildVehicle();
  backend.setResponse('GET /pickup-board', {
    date: TODAY.startDate,
    days: [],
    bookableSlots: [],
    agents: [],
    unbookedCount: 1,
    unbookedVehicles: [
      { id, subject, stageEnteredAt, address: '', hasFailedPickup: false, papersWarning: null },
    ],
  });

  await pressButton(/Pickups to book/);

  expect(await screen.findByText(subject.customerName)).toBeOnTheScreen();
});
