import { v4 as generateUuid } from 'uuid';

import { FakeBackend } from '../../dev/jest/FakeBackend';
import { buildVehicle } from '../../dev/jest/factories/vehicles';
import { startLiveStore } from '../../dev/jest/startLiveStore';
import { usersApi } from '../services/usersApi';
import { vehiclesApi } from '../services/vehiclesApi';

const vehicle = buildVehicle();
const stageEvent = { type: 'vehicle.stage', vehicleId: vehicle.id } as const;

async function subscribeToVehicle() {
  const backend = new FakeBackend().setResponse(`GET /vehicles/${vehicle.id}`, vehicle);
  const testContext = await startLiveStore({ backend });
  await testContext.acceptConnection();
  await testContext.store.dispatch(vehiclesApi.endpoints.getVehicle.initiate({ vehicleId: vehicle.id }));
  return {
    ...testContext,
    countRefetches: () => backend.getRequests(`GET /vehicles/${vehicle.id}`).length - 1,
  };
}

test('refetches a vehicle once after a burst of its events', async () => {
  const { emitEvent, countRefetches } = await subscribeToVehicle();

  await Promise.all([emitEvent(stageEvent), emitEvent(stageEvent), emitEvent(stageEvent)]);
  await jest.advanceTimersByTimeAsync(5000);

  expect(countRefetches()).toBe(1);
});

test('refetches once a second while events continue, and once after the last', async () => {
  const { emitEvent, countRefetches } = await subscribeToVehicle();

  for (let elapsedMs = 0; elapsedMs < 3000; elapsedMs += 50) {
    await emitEvent(stageEvent);
    await jest.advanceTimersByTimeAsync(50);
  }
  await jest.advanceTimersByTimeAsync(5000);

  expect(countRefetches()).toBe(4);
});

test('does not refetch a vehicle after the events of other items', async () => {
  const { emitEvent, countRefetches } = await subscribeToVehicle();

  await emitEvent({ type: 'vehicle.stage', vehicleId: generateUuid() });
  await emitEvent({ type: 'lead.changed', leadId: generateUuid() });
  await emitEvent({ type: 'user.changed', userId: generateUuid() });
  await emitEvent({ type: 'dashboard.tick' });
  await jest.advanceTimersByTimeAsync(5000);

  expect(countRefetches()).toBe(0);
});

test('refetches once when a connection succeeds after several failures', async () => {
  const { socketServer, platform, acceptConnection, countRefetches } = await subscribeToVehicle();
  for (let failureCount = 0; failureCount < 5; failureCount++) {
    socketServer.getLastSocket().closeConnection();
    platform.appLifecycle.emit(true);
    socketServer.getLastSocket().openConnection();
  }

  await acceptConnection();

  expect(countRefetches()).toBe(1);
});

test('keeps handling events after an unknown event type', async () => {
  const { socketServer, emitEvent, countRefetches } = await subscribeToVehicle();

  socketServer.getLastSocket().emitFrame('{"type":"invoice.changed"}');
  await emitEvent(stageEvent);
  await jest.advanceTimersByTimeAsync(5000);

  expect(countRefetches()).toBe(1);
});

test('refetches the profile when the signed-in user changes', async () => {
  const { store, backend, profile, emitEvent } = await subscribeToVehicle();
  backend.setResponse('GET /me', profile);
  await store.dispatch(usersApi.endpoints.getProfile.initiate());

  await emitEvent({ type: 'user.changed', userId: profile.id });
  await jest.advanceTimersByTimeAsync(5000);

  expect(backend.getRequests('GET /me')).toHaveLength(2);
});
