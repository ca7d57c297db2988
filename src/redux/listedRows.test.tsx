import { screen } from '@testing-library/react-native';

import { FakeBackend } from '../../dev/jest/FakeBackend';
import { createDeferred } from '../../dev/jest/createDeferred';
import { buildLead } from '../../dev/jest/factories/leads';
import { buildPage } from '../../dev/jest/factories/pages';
import { buildPickup } from '../../dev/jest/factories/pickups';
import { buildHome, buildTask } from '../../dev/jest/factories/tasks';
import { buildLeadSubject, buildVehicle } from '../../dev/jest/factories/vehicles';
import { renderApp } from '../../dev/jest/renderApp';
import { pressButton } from '../../dev/jest/userActions';

/** Opens the only row of the list at `path`, whose detail never arrives. */
async function openRow(path: string, row: { id: string }, rowText: string | RegExp) {
  const backend = new FakeBackend()
    .setResponse(`GET /${path}`, buildPage([row]))
    .setHandler(`GET /${path}/${row.id}`, () => createDeferred().promise);
  const { user } = await renderApp({ path, backend });
  await user.press(await screen.findByText(rowText));
  await screen.findByRole('progressbar');
}

test('a lead shows its customer while it loads', async () => {
  await openRow('leads', buildLead({ customerName: 'Meena Joshi' }), 'Meena Joshi');

  expect(screen.getByRole('heading', { name: 'Meena Joshi' })).toBeOnTheScreen();
});

test('a task shows its title while it loads', async () => {
  await openRow('tasks', buildTask({ title: 'Call the bank' }), 'Call the bank');

  expect(screen.getByRole('heading', { name: 'Call the bank' })).toBeOnTheScreen();
});

test('a vehicle shows its stage while it loads', async () => {
  await openRow('vehicles', buildVehicle({ stage: 'depolluted' }), /Rakesh Sharma/);

  expect(screen.getByText('Depolluted')).toBeOnTheScreen();
});

test('a pickup shows its customer while it loads', async () => {
  const pickup = buildPickup();
  const vehicle = buildVehicle({ stage: 'pickup_scheduled', pickups: [{ ...pickup, canOpen: true }] });
  const backend = new FakeBackend()
    .setResponse(`GET /vehicles/${vehicle.id}`, vehicle)
    .setHandler(`GET /pickups/${pickup.id}`, () => createDeferred().promise);
  const { user } = await renderApp({ path: `vehicles/${vehicle.id}`, backend });

  await user.press(await screen.findByRole('button', { name: /9 am–12 pm/ }));

  expect(await screen.findByRole('heading', { name: vehicle.subject.customerName })).toBeOnTheScreen();
});

test('a collected pickup requests its vehicle while it loads', async () => {
  const subject = buildLeadSubject({ customerName: 'Meena Joshi' });
  const pickup = buildPickup({
    subject,
    status: 'collected',
    finishedAt: new Date().toISOString(),
    canOpen: true,
  });
  const pickups = [buildPickup()];
  const backend = new FakeBackend()
    .setResponse('GET /home', buildHome({ sectionOrder: ['pickups'], pickups, finishedPickups: [pickup] }))
    .setResponse('GET /home/pickups', buildPage(pickups))
    .setHandler(`GET /pickups/${pickup.id}`, () => createDeferred().promise);
  const { user } = await renderApp({ path: 'home', backend });
  await pressButton('See all: Your pickups');

  await user.press(await screen.findByText(/Meena Joshi/));
  await screen.findByRole('progressbar');

  expect(backend.getRequests(`GET /vehicles/${pickup.vehicleId}`)).toHaveLength(1);
});

test('a pickup opened from its task requests its vehicle while it loads', async () => {
  const { id: pickupId, vehicleId } = buildPickup();
  const task = buildTask({
    relatedType: 'vehicle',
    relatedId: vehicleId,
    pickupId,
    canOpenRelated: true,
    canOpenPickup: true,
  });
  const backend = new FakeBackend()
    .setResponse(`GET /tasks/${task.id}`, task)
    .setHandler(`GET /pickups/${pickupId}`, () => createDeferred().promise);
  await renderApp({ path: `tasks/${task.id}`, backend });

  await pressButton('Open pickup');
  await screen.findByRole('progressbar');

  expect(backend.getRequests(`GET /vehicles/${vehicleId}`)).toHaveLength(1);
});
