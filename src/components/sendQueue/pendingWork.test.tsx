import { act, screen } from '@testing-library/react-native';

import { FakeBackend } from '../../../dev/jest/FakeBackend';
import { buildLead } from '../../../dev/jest/factories/leads';
import { buildPage } from '../../../dev/jest/factories/pages';
import { buildPickup } from '../../../dev/jest/factories/pickups';
import { buildStageCatalog, buildStageDefinition } from '../../../dev/jest/factories/stages';
import { buildHome, buildTask } from '../../../dev/jest/factories/tasks';
import { buildVehicle } from '../../../dev/jest/factories/vehicles';
import { openLead, openPickup, openTask } from '../../../dev/jest/openScreens';
import { renderApp } from '../../../dev/jest/renderApp';
import { fillField, pressButton, selectOption } from '../../../dev/jest/userActions';

test('lists an unsent lead as pending', async () => {
  await renderApp({ path: 'leads', backend: new FakeBackend().setResponse('GET /leads', buildPage([])) });
  await pressButton('Add lead');
  await fillField('Phone', '9876543210');
  await fillField('Name', 'Meena Iyer');

  await pressButton('Save lead');

  expect(await screen.findByRole('button', { name: /Meena Iyer/ })).toHaveTextContent(/Pending/);
});

test('shows an unsent interaction in the timeline as pending', async () => {
  await openLead();
  await pressButton('Log interaction');
  await selectOption('No answer');

  await pressButton('Save');

  expect(await screen.findByText('Call · No answer')).toBeOnTheScreen();
  expect(screen.getByText('Pending')).toBeOnTheScreen();
});

test('sends the location of the collection for a pickup started and collected offline', async () => {
  const pickup = buildPickup({ status: 'scheduled', canPerform: true });
  const vehicle = buildVehicle({
    id: pickup.vehicleId,
    stage: 'pickup_scheduled',
    allowedStages: ['collected'],
  });
  const moveRoute = `POST /vehicles/${vehicle.id}/stage`;
  const backend = new FakeBackend()
    .setResponse(`GET /vehicles/${vehicle.id}`, vehicle)
    .setResponse(
      'GET /stages',
      buildStageCatalog([buildStageDefinition('collected', { requiresLocation: true })]),
    )
    .setResponse(`POST /pickups/${pickup.id}/start`, pickup);
  const { platform } = await openPickup(pickup, backend);
  const setLatitude = lat =>
    platform.locationProvider.getCurrentLocation.mockResolvedValue({
      fix: { lat, lng: 77, accuracyMeters: 10 },
    });
  await act(async () => platform.connectivity.emit(false));

  setLatitude(1);
  await pressButton('Start pickup');
  await pressButton('Mark as collected');
  await screen.findByLabelText('Note');
  setLatitude(2);
  await pressButton('Mark as collected');
  await screen.findByText('Collected · Pending');
  setLatitude(3);
  await act(async () => platform.connectivity.emit(true));

  expect(backend.getRequests(moveRoute)).toMatchObject([{ body: { location: { lat: 2 } } }]);
});

test('marks a later pickup on Home when its start is unsent', async () => {
  const pickup = buildPickup();
  const home = buildHome({ sectionOrder: ['pickups'], pickups: [buildPickup(), pickup] });
  await openPickup(pickup, new FakeBackend().setResponse('GET /home', home));
  await pressButton('Start pickup');
  await screen.findByText('On the way · Pending');

  await pressButton('Back');

  await screen.findByRole('heading', { name: 'Next pickup' });
  expect(screen.getByText('On the way · Pending')).toBeOnTheScreen();
});

test('shows an unsent Done as pending and hides the task’s actions', async () => {
  await openTask();

  await pressButton('Done');

  expect(await screen.findByText('Done · Pending')).toBeOnTheScreen();
  expect(screen.queryAllByRole('button', { name: /^(Start|Done)$/ })).toEqual([]);
});

test('shows a follow-up task as done once its outcome is queued', async () => {
  await openTask(buildTask({ kind: 'follow_up', relatedType: 'lead', relatedId: buildLead().id }));
  await pressButton('Done');
  await selectOption('No answer');

  await pressButton('Save');

  expect(await screen.findByText('Done · Pending')).toBeOnTheScreen();
  expect(screen.queryAllByRole('button', { name: /^(Start|Done)$/ })).toEqual([]);
});

test('lists an unsent comment as pending', async () => {
  await openTask();
  await fillField('Comment', 'Gate is locked');

  await pressButton('Send comment');

  expect(await screen.findByText('Gate is locked')).toBeOnTheScreen();
  expect(screen.getByText('Pending')).toBeOnTheScreen();
});
