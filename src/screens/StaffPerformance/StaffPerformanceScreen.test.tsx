import { screen } from '@testing-library/react-native';
import { v4 as generateUuid } from 'uuid';

import { buildStaffPerformance, JUNE } from '../../../dev/jest/factories/reports';
import { buildProfile } from '../../../dev/jest/factories/users';
import { createReportsBackend, renderDashboard } from '../../../dev/jest/renderReports';
import { pressButton, selectOption } from '../../../dev/jest/userActions';

const SALES = { id: generateUuid(), name: 'Sales', memberCount: 2 };

async function openStaffPerformance(performance = buildStaffPerformance()) {
  const testContext = await renderDashboard(
    createReportsBackend()
      .setResponse('GET /departments', [SALES])
      .setResponse('GET /staff-performance', [performance]),
  );
  await testContext.user.press(await screen.findByLabelText('Staff performance'));
  return testContext;
}

test('shows the on-time share with its counts', async () => {
  await openStaffPerformance();

  expect(await screen.findByLabelText('Priya Nair')).toHaveTextContent(/Tasks on time: 18 of 20\s*90%/);
});

test('shows a dash for a person without due tasks', async () => {
  await openStaffPerformance(
    buildStaffPerformance({ onTimeShare: null, onTimeTaskCount: 0, dueTaskCount: 0 }),
  );

  expect(await screen.findByLabelText('Priya Nair')).toHaveTextContent(/No tasks due\s*—/);
});

test.each([
  { active: false, expectedCount: 1 },
  { active: true, expectedCount: 0 },
])('shows $expectedCount marks of having left for active=$active', async ({ active, expectedCount }) => {
  await openStaffPerformance(buildStaffPerformance({ user: buildProfile({ active }) }));

  await screen.findByLabelText('Priya Nair');
  expect(screen.queryAllByText('Has left')).toHaveLength(expectedCount);
});

test.each([
  [/^Tasks on time/, 'on_time_share'],
  [/Stage moves$/, 'stage_moves'],
  [/Interactions$/, 'interactions'],
  [/Conversions$/, 'conversions_made'],
])('%s opens that person’s records of the period', async (label, figure) => {
  const performance = buildStaffPerformance();
  const { backend } = await openStaffPerformance(performance);

  await pressButton(label);

  expect(backend.getRequests('GET /reports/records')).toMatchObject([
    { params: { figure, userId: performance.user.id, ...JUNE } },
  ]);
});

test('opens on the period selected on the dashboard', async () => {
  const { user, backend } = await renderDashboard(
    createReportsBackend().setResponse('GET /staff-performance', [buildStaffPerformance()]),
  );
  await selectOption('Week');

  await user.press(screen.getByLabelText('Staff performance'));

  await screen.findByLabelText('Priya Nair');
  expect(backend.getRequests('GET /staff-performance')).toMatchObject([
    { params: { startDate: '2026-06-15', endDate: '2026-06-21' } },
  ]);
});

test('requests the selected department', async () => {
  const { backend } = await openStaffPerformance();

  await selectOption('Sales');

  expect(backend.getRequests('GET /staff-performance').at(-1)?.params).toEqual({
    ...JUNE,
    departmentId: SALES.id,
  });
});
