import { subscribeToDeviceState } from './deviceListeners';
import { FakeBackend } from '../../dev/jest/FakeBackend';
import { buildHome } from '../../dev/jest/factories/tasks';
import { buildVehicle } from '../../dev/jest/factories/vehicles';
import { buildMoveWrite } from '../../dev/jest/factories/writes';
import { flushPromises } from '../../dev/jest/flushPromises';
import { startLiveStore } from '../../dev/jest/startLiveStore';
import { startStore } from '../../dev/jest/startStore';
import { homeApi } from '../services/homeApi';

async function subscribeToHome(backend = new FakeBackend().setResponse('GET /home', buildHome())) {
  const app = await startStore({ backend });
  app.store.dispatch(subscribeToDeviceState());
  await app.store.dispatch(homeApi.endpoints.getHome.initiate());
  await flushPromises();
  return app;
}

test('does not refetch when the first connectivity event confirms a working connection', async () => {
  const { backend, platform } = await subscribeToHome(
    new FakeBackend().setError('GET /home', 500, { code: 'internal_error' }),
  );

  platform.connectivity.emit(true);
  await flushPromises();

  expect(backend.getRequests('GET /home')).toHaveLength(1);
});

test('refetches when the first connectivity event follows a connection failure', async () => {
  const { backend, platform } = await subscribeToHome(new FakeBackend());

  platform.connectivity.emit(true);
  await flushPromises();

  expect(backend.getRequests('GET /home')).toHaveLength(2);
});

test('sends the queue when the phone reports offline but the server responds', async () => {
  const vehicle = buildVehicle();
  const backend = new FakeBackend()
    .setResponse('GET /health', '')
    .setResponse(`POST /vehicles/${vehicle.id}/stage`, vehicle);
  const { submitWrite, getItems } = await startStore({ backend, isOnline: false });
  await submitWrite(buildMoveWrite(vehicle.id));

  await jest.advanceTimersByTimeAsync(10_000);

  expect(getItems()).toEqual([]);
});

test('reopens the socket when the phone reports offline but the server responds', async () => {
  const backend = new FakeBackend().setResponse('GET /health', '');
  const { store, platform, socketServer } = await startLiveStore({ backend });
  store.dispatch(subscribeToDeviceState());
  platform.connectivity.emit(false);

  await jest.advanceTimersByTimeAsync(10_000);

  expect(socketServer.sockets.map(socket => socket.isClosed)).toEqual([true, false]);
});

test('queues a write without waiting after the health check has timed out', async () => {
  const hang = () => new Promise(() => {});
  const { backend, submitWrite } = await subscribeToHome(new FakeBackend().setHandler('GET /health', hang));

  await jest.advanceTimersByTimeAsync(25_000);

  expect(await submitWrite(buildMoveWrite('vehicle-id'))).toMatchObject({ cause: 'offline' });
  expect(backend.getRequests('POST /vehicles/vehicle-id/stage')).toEqual([]);
});
