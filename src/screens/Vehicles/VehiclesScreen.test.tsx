import { screen } from '@testing-library/react-native';

import { buildErrorResponse, FakeBackend } from '../../../dev/jest/FakeBackend';
import { createDeferred } from '../../../dev/jest/createDeferred';
import { buildPage } from '../../../dev/jest/factories/pages';
import { buildLeadSubject, buildVehicle } from '../../../dev/jest/factories/vehicles';
import { renderApp } from '../../../dev/jest/renderApp';
import { fillField, pressButton, selectOption } from '../../../dev/jest/userActions';

const COUNTS = {
  totalCount: 5,
  overdueCount: 2,
  cancelledCount: 0,
  heldCount: 0,
  unpaidCount: 1,
  unpaidPaise: 500_000,
  stages: [{ stage: 'collected', vehicleCount: 3 }],
};

function openVehicles(handler = () => ({ status: 200, body: buildPage([buildVehicle()]) })) {
  const backend = new FakeBackend()
    .setHandler('GET /vehicles', handler)
    .setResponse('GET /vehicles/counts', COUNTS);
  return renderApp({ path: 'vehicles', backend });
}

test('shows a loading state until the vehicles arrive', async () => {
  const response = createDeferred();
  await openVehicles(() => response.promise);
  expect(await screen.findByRole('progressbar')).toBeOnTheScreen();

  response.resolve({ status: 200, body: buildPage([buildVehicle()]) });

  expect(await screen.findByText('DL 3C AB 4821')).toBeOnTheScreen();
});

test('shows the empty state when there are no vehicles', async () => {
  await openVehicles(() => ({ status: 200, body: buildPage([]) }));

  expect(await screen.findByText('No vehicles yet')).toBeOnTheScreen();
});

test('loads the vehicles on a retry after an error', async () => {
  const { backend } = await openVehicles(() => buildErrorResponse(500, { code: 'internal_error' }));
  await screen.findByText('Couldn’t load vehicles');
  backend.setResponse('GET /vehicles', buildPage([buildVehicle()]));

  await pressButton('Try again');

  expect(await screen.findByText('DL 3C AB 4821')).toBeOnTheScreen();
});

test('shows the badge and the time in stage of an overdue vehicle', async () => {
  const vehicle = buildVehicle({ isOverdue: true, stageEnteredAt: '2026-06-11T04:00:00Z' });

  await openVehicles(() => ({ status: 200, body: buildPage([vehicle]) }));

  expect(await screen.findByRole('button', { name: /DL 3C AB 4821/ })).toHaveTextContent(/Overdue.*4 days/);
});

test('does not describe an unbooked pickup as scheduled', async () => {
  const vehicle = buildVehicle({ stage: 'pickup_scheduled', pickupTime: null });

  await openVehicles(() => ({ status: 200, body: buildPage([vehicle]) }));

  expect(await screen.findByText('Pickup not booked')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /DL 3C AB 4821/ })).not.toHaveTextContent(/Pickup scheduled/);
});

test('requests the vehicles of a status', async () => {
  const { backend } = await openVehicles();

  await selectOption('Overdue 2');

  await screen.findByText('DL 3C AB 4821');
  expect(backend.getRequests('GET /vehicles').at(-1).params).toMatchObject({ overdue: true });
});

test('requests the vehicles of a stage, and names it on the stage chip', async () => {
  const { backend } = await openVehicles();
  await pressButton('Stage');

  await selectOption('Collected 3');

  expect(await screen.findByRole('button', { name: 'Collected 3' })).toBeOnTheScreen();
  expect(backend.getRequests('GET /vehicles').at(-1).params).toMatchObject({ stage: 'collected' });
});

test('shows the agent and area of a booked pickup instead of the progress', async () => {
  const vehicle = buildVehicle({
    stage: 'pickup_scheduled',
    pickupTime: { scheduledAt: '2026-06-15T06:30:00Z', slot: 'afternoon' },
    pickupAssignment: { agentName: 'Imran Khan', area: 'Mayapuri' },
  });

  await openVehicles(() => ({ status: 200, body: buildPage([vehicle]) }));

  expect(await screen.findByRole('button', { name: /DL 3C AB 4821/ })).toHaveTextContent(
    /Imran Khan.*Mayapuri/,
  );
  expect(screen.queryByLabelText('Stage 1 of 9')).not.toBeOnTheScreen();
});

test('shows the no-match state for a search without results', async () => {
  const { backend } = await openVehicles(({ params }) => ({
    status: 200,
    body: buildPage(params.search === '9999' ? [] : [buildVehicle()]),
  }));

  await fillField('Registration or customer', '9999');

  expect(await screen.findByText('No vehicles match')).toBeOnTheScreen();
  expect(backend.getRequests('GET /vehicles/counts').at(-1).params).toEqual({ search: '9999' });
});

test('appends the next page at the end of the list', async () => {
  const firstPage = buildPage([buildVehicle()], 'page-2');
  const secondPage = buildPage([
    buildVehicle({ subject: buildLeadSubject({ registrationNumber: 'MPJ 123' }) }),
  ]);

  await openVehicles(({ params }) => ({
    status: 200,
    body: params.cursor === 'page-2' ? secondPage : firstPage,
  }));

  expect(await screen.findByText('MPJ 123')).toBeOnTheScreen();
  expect(screen.getByText('DL 3C AB 4821')).toBeOnTheScreen();
});

test('marks the total as a lower bound when the server has stopped counting', async () => {
  const backend = new FakeBackend()
    .setResponse('GET /vehicles', buildPage([buildVehicle()]))
    .setResponse('GET /vehicles/counts', { ...COUNTS, totalCount: 203, isClosedCountPartial: true });

  await renderApp({ path: 'vehicles', backend });

  expect(await screen.findByText('All 203+')).toBeOnTheScreen();
});
