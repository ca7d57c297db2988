import {
  MAX_ENTRY_COUNT,
  MAX_TOTAL_BYTES,
  offlineCacheSlice,
  responseReceived,
  workReceived,
} from './offlineCacheSlice';
import { FakeBackend } from '../../../dev/jest/FakeBackend';
import { createDeferred } from '../../../dev/jest/createDeferred';
import { buildPage } from '../../../dev/jest/factories/pages';
import { buildProfile, buildUserReference, TEST_USER_ID } from '../../../dev/jest/factories/users';
import { buildVehicle } from '../../../dev/jest/factories/vehicles';
import { buildMoveWrite } from '../../../dev/jest/factories/writes';
import { flushPromises } from '../../../dev/jest/flushPromises';
import { startStore } from '../../../dev/jest/startStore';
import { notificationsApi } from '../../services/notificationsApi';
import { usersApi } from '../../services/usersApi';
import { vehiclesApi } from '../../services/vehiclesApi';
import { signIn, signOut } from '../authThunks';

const VEHICLE = buildVehicle();
const VEHICLE_ROUTE = `GET /vehicles/${VEHICLE.id}`;
const STORAGE_KEY = 'persist:offlineCache.v1';
const { getVehicle, listVehiclePages } = vehiclesApi.endpoints;

async function fetchVehicle({ store }) {
  return (
    await store.dispatch(
      getVehicle.initiate({ vehicleId: VEHICLE.id }, { subscribe: false, forceRefetch: true }),
    )
  ).data;
}

async function startWithCachedVehicle() {
  const app = await startStore({ backend: new FakeBackend().setResponse(VEHICLE_ROUTE, VEHICLE) });
  await fetchVehicle(app);
  await jest.advanceTimersByTimeAsync(5000);
  return app;
}

async function restartStore(app, options) {
  await jest.advanceTimersByTimeAsync(5000);
  return startStore({ platform: app.killProcess().platform, ...options });
}

test('serves a response after a failed refetch and a second restart', async () => {
  const app = await restartStore(await startWithCachedVehicle());
  await fetchVehicle(app);

  expect(await fetchVehicle(await restartStore(app))).toEqual(VEHICLE);
});

test('serves a response whose tag was invalidated', async () => {
  const app = await startWithCachedVehicle();
  app.backend.setHandler(VEHICLE_ROUTE, () => null);

  app.store.dispatch(vehiclesApi.util.invalidateTags(['Vehicle']));

  expect(await fetchVehicle(app)).toEqual(VEHICLE);
});

test('serves a response whose tag was invalidated while it was being fetched', async () => {
  const app = await startStore({ backend: new FakeBackend().setResponse(VEHICLE_ROUTE, VEHICLE) });

  fetchVehicle(app);
  app.store.dispatch(vehiclesApi.util.invalidateTags(['Vehicle']));

  expect(await fetchVehicle(await restartStore(app))).toEqual(VEHICLE);
});

test('serves the vehicle that an accepted move returned', async () => {
  const app = await startWithCachedVehicle();
  app.backend.setResponse(`POST /vehicles/${VEHICLE.id}/stage`, { ...VEHICLE, stage: 'depolluted' });

  await app.submitWrite(buildMoveWrite(VEHICLE.id));

  expect(await fetchVehicle(await restartStore(app))).toMatchObject({ stage: 'depolluted' });
});

test('serves the unread count after a restart', async () => {
  const summary = { unreadCount: 2, itemIds: [] };
  const fetchSummary = notificationsApi.endpoints.getUnreadSummary.initiate();
  const app = await startStore({
    backend: new FakeBackend().setResponse('GET /notifications/unread', summary),
  });
  await app.store.dispatch(fetchSummary);

  const { store } = await restartStore(app);

  expect((await store.dispatch(fetchSummary)).data).toEqual(summary);
});

test('replaces the cached pages of a list with the fetched ones', async () => {
  const backend = new FakeBackend().setResponse('GET /vehicles', buildPage([VEHICLE]));
  const app = await startStore({ backend });
  await app.store.dispatch(listVehiclePages.initiate({ search: '' }));
  const { store } = await restartStore(app, { backend: backend.setResponse('GET /vehicles', buildPage([])) });

  const { data } = await store.dispatch(listVehiclePages.initiate({ search: '' }));

  expect(data.pages).toEqual([buildPage([])]);
});

test('drops a response that the server now rejects', async () => {
  const app = await startWithCachedVehicle();
  app.backend.setError(VEHICLE_ROUTE, 404, { code: 'not_found' });

  await fetchVehicle(app);

  expect(await fetchVehicle(await restartStore(app))).toBeUndefined();
});

test('does not serve a rejected response when the next request gets no response', async () => {
  const app = await startWithCachedVehicle();
  app.backend.setError(VEHICLE_ROUTE, 404, { code: 'not_found' });
  await fetchVehicle(app);

  app.backend.setHandler(VEHICLE_ROUTE, () => null);

  expect(await fetchVehicle(app)).toBeUndefined();
});

test('drops the pages of a list that the server now rejects', async () => {
  const backend = new FakeBackend().setResponse('GET /vehicles', buildPage([VEHICLE]));
  const { store } = await startStore({ backend });
  const query = store.dispatch(listVehiclePages.initiate({ search: '' }));
  await query;

  backend.setError('GET /vehicles', 403, { code: 'forbidden' });
  await query.refetch();

  const { data, error } = listVehiclePages.select({ search: '' })(store.getState());
  expect(data).toBeUndefined();
  expect(error).toMatchObject({ code: 'forbidden' });
});

test.each([
  ['keeps', 'manager', VEHICLE],
  ['drops', 'yard', undefined],
])('%s a manager’s response when the profile has role=%s', async (_description, role, expected) => {
  const app = await startWithCachedVehicle();

  for (const profileRole of ['manager', role]) {
    app.backend.setResponse('GET /me', buildProfile({ id: TEST_USER_ID, role: profileRole }));
    await app.store.dispatch(usersApi.endpoints.getProfile.initiate(undefined, { forceRefetch: true }));
  }

  expect(await fetchVehicle(await restartStore(app))).toEqual(expected);
});

test('drops a response whose shape no longer matches its schema', async () => {
  const app = await startWithCachedVehicle();
  const { getItem, setItem } = app.platform.keyValueStorage;

  for (const key of await app.platform.keyValueStorage.getAllKeys()) {
    await setItem(key, (await getItem(key)).replace('allowedStages', 'permittedStages'));
  }

  expect(await fetchVehicle(await restartStore(app))).toBeUndefined();
});

test('serves nothing to another user', async () => {
  const app = await restartStore(await startWithCachedVehicle(), { userId: buildUserReference().id });

  expect(await fetchVehicle(app)).toBeUndefined();
});

test('discards a response that arrives after another user has signed in', async () => {
  const response = createDeferred();
  const userId = buildUserReference().id;
  const backend = new FakeBackend()
    .setHandler(VEHICLE_ROUTE, () => response.promise)
    .setResponse('POST /auth/login', { userId, accessToken: userId, refreshToken: userId });
  const app = await startStore({ backend });
  fetchVehicle(app);
  await flushPromises();
  await app.store.dispatch(signOut('requested'));
  await app.store.dispatch(signIn({ email: 'user@example.com', password: 'password' }));
  backend.setHandler(VEHICLE_ROUTE, () => null);
  await fetchVehicle(app);

  response.resolve({ status: 200, body: VEHICLE });
  await flushPromises();

  expect(await fetchVehicle(app)).toBeUndefined();
});

test('removes the stored responses at sign-out', async () => {
  const { store, platform } = await startWithCachedVehicle();
  expect(await platform.keyValueStorage.getItem(STORAGE_KEY)).toContain(VEHICLE.id);

  await store.dispatch(signOut('requested'));

  expect(await platform.keyValueStorage.getItem(STORAGE_KEY)).not.toContain(VEHICLE.id);
});

test.each([
  ['entry', 1, MAX_ENTRY_COUNT],
  ['byte', MAX_TOTAL_BYTES / 4, 4],
])('evicts the oldest unpinned entry at the %s limit', (_description, sizeBytes, expectedCount) => {
  const actions = Array.from({ length: expectedCount + 1 }, (_value, index) => {
    const endpointName = index === 0 ? 'getProfile' : 'getVehicle';
    return responseReceived({
      entry: { queryCacheKey: `key-${index}`, endpointName, data: {}, sizeBytes },
      receivedAtMs: index,
    });
  });

  const keys = actions.reduce(offlineCacheSlice.reducer, undefined).entries.map(entry => entry.queryCacheKey);

  expect(keys).toHaveLength(expectedCount);
  expect(keys).toContain('key-0');
  expect(keys).not.toContain('key-1');
});

test('keeps all of the work above both limits, and its lists', () => {
  const workIds = Array.from({ length: MAX_ENTRY_COUNT + 1 }, (_value, index) => `vehicle-${index}`);
  const entries = [
    { queryCacheKey: 'inbox', endpointName: 'listNotificationPages', data: {}, sizeBytes: 1 },
    ...workIds.map(id => ({
      queryCacheKey: id,
      endpointName: 'getVehicle',
      data: { id },
      sizeBytes: 40_000,
    })),
  ];

  const state = offlineCacheSlice.reducer(
    undefined,
    workReceived({ entries, workIds, lostIds: [], receivedAtMs: 0 }),
  );

  expect(state.entries).toHaveLength(entries.length);
});
