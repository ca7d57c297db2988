import { act, screen } from '@testing-library/react-native';

import { buildLead } from '../../../dev/jest/factories/leads';
import { buildDashboard, buildFigureRecordPage, JUNE } from '../../../dev/jest/factories/reports';
import { buildVehicle } from '../../../dev/jest/factories/vehicles';
import { createReportsBackend, renderDashboard } from '../../../dev/jest/renderReports';
import { pressButton } from '../../../dev/jest/userActions';
import type { FigureRecord } from '../../services/generated/api';

async function openRecords(fields: Partial<FigureRecord>, page = {}) {
  const backend = createReportsBackend().setResponse(
    'GET /reports/records',
    buildFigureRecordPage(fields, page),
  );
  const testContext = await renderDashboard(backend);
  await pressButton(/^Weight received/);
  return testContext;
}

test('shows the total and each record’s part of it', async () => {
  await openRecords({ lead: buildLead(), value: 640 }, { unit: 'kilograms', total: 1380 });

  expect(await screen.findByRole('button', { name: /Rakesh Sharma/ })).toHaveTextContent(/640 kg$/);
  expect(screen.getByText('1,380 kg')).toBeOnTheScreen();
});

test('marks a task that was not done on time', async () => {
  const task = { id: buildLead().id, kind: 'manual', title: 'Refuel the truck', erasedAt: null } as const;

  await openRecords({ task, isOnTime: false });

  expect(await screen.findByRole('button', { name: /Refuel the truck/ })).toHaveTextContent(/Late$/);
});

test('a record of a vehicle opens that vehicle', async () => {
  const vehicle = buildVehicle();
  const { backend } = await openRecords({ lead: buildLead(), vehicleId: vehicle.id });
  backend.setResponse(`GET /vehicles/${vehicle.id}`, vehicle);

  await pressButton(/Rakesh Sharma/);

  expect(backend.getRequests(`GET /vehicles/${vehicle.id}`)).toHaveLength(1);
});

test('removes the name of a customer who is erased while the list is open', async () => {
  const lead = buildLead();
  const { backend, socketServer } = await openRecords({ lead });
  await act(async () => socketServer.getLastSocket().acceptConnection());
  await act(() => jest.advanceTimersByTimeAsync(2000));
  await screen.findByText('Rakesh Sharma');
  const erasedLead = { ...lead, customerName: '', erasedAt: new Date().toISOString() };
  backend
    .setResponse('GET /erasures', [{ id: lead.customerId, itemIds: [lead.id] }])
    .setResponse('GET /reports/records', buildFigureRecordPage({ lead: erasedLead }));

  socketServer.getLastSocket().emitEvent({ type: 'customer.erased' });
  await act(() => jest.advanceTimersByTimeAsync(2000));

  expect(screen.queryByText('Rakesh Sharma')).not.toBeOnTheScreen();
});

test.each([
  [JUNE.endDate, 'week'],
  ['2026-06-07', 'day'],
])('days to certificate from 1 June to %s offers a report by %s', async (endDate, expectedGrouping) => {
  const dashboard = buildDashboard({ range: { ...JUNE, endDate } });
  const { backend } = await renderDashboard(createReportsBackend().setResponse('GET /dashboard', dashboard));
  await pressButton(/^Days to certificate/);

  await pressButton('Show report');

  expect(backend.getRequests('POST /reports/run')).toMatchObject([{ body: { groupBy: expectedGrouping } }]);
});
