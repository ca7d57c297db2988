import { selectFailedItems } from './selectors';
import { buildErrorResponse, FakeBackend } from '../../../dev/jest/FakeBackend';
import { createDeferred } from '../../../dev/jest/createDeferred';
import { buildMedia } from '../../../dev/jest/factories/media';
import { buildUserReference, TEST_USER_ID } from '../../../dev/jest/factories/users';
import { buildVehicle } from '../../../dev/jest/factories/vehicles';
import { buildMoveWrite } from '../../../dev/jest/factories/writes';
import { flushPromises } from '../../../dev/jest/flushPromises';
import { startStore } from '../../../dev/jest/startStore';
import { baseApi } from '../../services/baseApi';
import { signIn, signOut } from '../authThunks';
import { UPLOAD_WAIT_MS } from './submitWrite';

const VEHICLE = buildVehicle();
const OTHER_VEHICLE = buildVehicle();
const MOVE_ROUTE = `POST /vehicles/${VEHICLE.id}/stage`;
const OTHER_MOVE_ROUTE = `POST /vehicles/${OTHER_VEHICLE.id}/stage`;
const OTHER_USER_ID = buildUserReference().id;

function startQueue(options) {
  const backend = new FakeBackend()
    .setResponse('POST /media', buildMedia())
    .setResponse(MOVE_ROUTE, VEHICLE)
    .setResponse(OTHER_MOVE_ROUTE, OTHER_VEHICLE);
  return startStore({ backend, ...options });
}

test('resends an item with the same id after each lost response', async () => {
  const { backend, submitWrite, setOnline } = await startQueue();
  backend.setHandler(MOVE_ROUTE, () => null);

  const { id } = await submitWrite(buildMoveWrite(VEHICLE.id));
  for (let retryCount = 0; retryCount < 3; retryCount++) {
    await setOnline(true);
  }

  expect(backend.getRequests(MOVE_ROUTE).map(({ body }) => body.id)).toEqual([id, id, id, id]);
});

test('keeps an item after a 500 and an HTML body, and removes it after valid JSON', async () => {
  const { backend, submitWrite, setOnline, getItems } = await startQueue({ isOnline: false });
  await submitWrite(buildMoveWrite(VEHICLE.id));
  const responses = [
    buildErrorResponse(500, { code: 'internal_error' }),
    { status: 200, body: '<html>' },
    { status: 200, body: VEHICLE },
  ];

  const pendingCounts = [];
  for (const response of responses) {
    backend.setHandler(MOVE_ROUTE, () => response);
    await setOnline(true);
    pendingCounts.push(getItems().length);
  }

  expect(pendingCounts).toEqual([1, 1, 0]);
});

test.each([
  ['a 429', buildErrorResponse(429, { code: 'rate_limited' })],
  ['a database outage', buildErrorResponse(503, { code: 'database_unavailable' })],
  ['an HTML 403', { status: 403, body: '<html>' }],
  ['no response', null],
])('sends by the retry timer after 60 s of %s', async (_description, response) => {
  const { backend, submitWrite, getItems } = await startQueue();
  backend.setHandler(MOVE_ROUTE, () => response);
  await submitWrite(buildMoveWrite(VEHICLE.id));
  await jest.advanceTimersByTimeAsync(60_000);

  backend.setResponse(MOVE_ROUTE, VEHICLE);
  expect(getItems()).toHaveLength(1);
  await jest.advanceTimersByTimeAsync(60_000);

  expect(getItems()).toEqual([]);
  expect(backend.getRequests(MOVE_ROUTE).length).toBeLessThan(8);
});

test('retries at once when the app returns to the foreground', async () => {
  const { backend, store, submitWrite, getItems } = await startQueue();
  backend.setHandler(MOVE_ROUTE, () => null);
  await submitWrite(buildMoveWrite(VEHICLE.id));
  backend.setResponse(MOVE_ROUTE, VEHICLE);

  store.dispatch(baseApi.internalActions.onFocus());
  await flushPromises();

  expect(getItems()).toEqual([]);
});

test('reports an item that keeps failing on the server', async () => {
  const { backend, store, submitWrite } = await startQueue();
  backend.setError(MOVE_ROUTE, 500, { code: 'internal_error' });

  const { id } = await submitWrite(buildMoveWrite(VEHICLE.id));
  await jest.advanceTimersByTimeAsync(120_000);

  expect(selectFailedItems(store.getState())).toMatchObject([{ id, rejection: null }]);
});

test.each(['media_storage_full', 'media_storage_unavailable'])(
  'keeps an item and its file through an hour of %s, then sends it',
  async code => {
    const { backend, platform, submitWrite, importPhoto, getItems } = await startQueue();
    backend.setError('POST /media', 503, { code });
    const photo = await importPhoto();
    await submitWrite(buildMoveWrite(VEHICLE.id, [photo]));
    await jest.advanceTimersByTimeAsync(3_600_000);
    expect(getItems()).toMatchObject([{ rejection: null }]);
    expect([...platform.fileStore.fileNames]).toEqual([photo.fileName]);

    backend.setResponse('POST /media', buildMedia());
    await jest.advanceTimersByTimeAsync(900_000);

    expect(backend.getRequests(MOVE_ROUTE)).toMatchObject([{ body: { mediaIds: [photo.id] } }]);
    expect(getItems()).toEqual([]);
  },
);

test('uploads a file fewer than 15 times in an hour while the server’s storage is full', async () => {
  const { backend, submitWrite, importPhoto } = await startQueue();
  backend.setError('POST /media', 503, { code: 'media_storage_full' });

  await submitWrite(buildMoveWrite(VEHICLE.id, [await importPhoto()]));
  await jest.advanceTimersByTimeAsync(3_600_000);

  expect(backend.getRequests('POST /media').length).toBeLessThan(15);
});

test('does not report an item while a proxy responds with 502', async () => {
  const { backend, store, submitWrite } = await startQueue();
  backend.setHandler(MOVE_ROUTE, () => ({ status: 502, body: '<html>' }));

  await submitWrite(buildMoveWrite(VEHICLE.id));
  await jest.advanceTimersByTimeAsync(120_000);

  expect(selectFailedItems(store.getState())).toEqual([]);
});

test('blocks only the later items for the vehicle of a rejected item', async () => {
  const { backend, submitWrite, setOnline, getItems } = await startQueue({ isOnline: false });
  backend.setError(MOVE_ROUTE, 403, { code: 'forbidden' });
  await submitWrite(buildMoveWrite(VEHICLE.id));
  await submitWrite(buildMoveWrite(VEHICLE.id));
  await submitWrite(buildMoveWrite(OTHER_VEHICLE.id));

  await setOnline(true);
  await jest.advanceTimersByTimeAsync(120_000);

  expect(getItems()).toMatchObject([{ rejection: { code: 'forbidden' } }, { rejection: null }]);
  expect(backend.getRequests(MOVE_ROUTE)).toHaveLength(1);
  expect(backend.getRequests(OTHER_MOVE_ROUTE)).toHaveLength(1);
});

test('sends a form’s write while another vehicle’s upload is in flight', async () => {
  const { backend, submitWrite, setOnline, importPhoto } = await startQueue({ isOnline: false });
  backend.setHandler('POST /media', () => createDeferred().promise);
  await submitWrite(buildMoveWrite(OTHER_VEHICLE.id, [await importPhoto()]));
  await submitWrite(buildMoveWrite(buildVehicle().id, [await importPhoto()]));
  await setOnline(true);
  backend.setResponse('POST /media', buildMedia());

  const result = await submitWrite(buildMoveWrite(VEHICLE.id, [await importPhoto()]));

  expect(result.status).toBe('sent');
});

test('keeps an item that is rejected after its form stopped waiting for the upload', async () => {
  const { backend, submitWrite, importPhoto, getItems } = await startQueue();
  const upload = createDeferred();
  backend
    .setHandler('POST /media', () => upload.promise)
    .setError(MOVE_ROUTE, 409, { code: 'stage_conflict' });

  const result = submitWrite(buildMoveWrite(VEHICLE.id, [await importPhoto()]));
  await jest.advanceTimersByTimeAsync(UPLOAD_WAIT_MS);
  upload.resolve({ status: 201, body: buildMedia() });
  await flushPromises();

  expect(await result).toMatchObject({ status: 'queued' });
  expect(getItems()).toMatchObject([{ rejection: { code: 'stage_conflict' } }]);
});

test('does not upload an attachment again after a restart', async () => {
  const { backend, submitWrite, importPhoto, killProcess } = await startQueue();
  backend.setHandler(MOVE_ROUTE, () => null);
  const photo = await importPhoto();
  await submitWrite(buildMoveWrite(VEHICLE.id, [photo]));

  await startStore(killProcess());

  expect(backend.getRequests('POST /media')).toHaveLength(1);
  expect(backend.getRequests(MOVE_ROUTE)[1].body.mediaIds).toEqual([photo.id]);
});

test.each([
  ['correct', 0],
  ['2 days ahead', 2 * 86_400_000],
])('sends an age of 2 hours when the device clock is %s', async (_description, clockOffsetMs) => {
  jest.setSystemTime(Date.now() + clockOffsetMs);
  const { backend, submitWrite, setOnline } = await startQueue({ isOnline: false });
  await submitWrite(buildMoveWrite(VEHICLE.id));

  jest.setSystemTime(Date.now() + 7_200_000);
  await setOnline(true);

  expect(backend.getRequests(MOVE_ROUTE)).toMatchObject([{ body: { ageMs: 7_200_000 } }]);
});

test('keeps the item when the session is revoked', async () => {
  const { backend, submitWrite, killProcess } = await startQueue();
  backend
    .setError(MOVE_ROUTE, 401, { code: 'unauthorized' })
    .setError('POST /auth/refresh', 401, { code: 'unauthorized' });
  const { id } = await submitWrite(buildMoveWrite(VEHICLE.id));

  const { getItems } = await startStore({ ...killProcess(), isOnline: false });

  expect(getItems()).toMatchObject([{ id, rejection: null }]);
});

test('sends an item only as its own user, also when the user changes during its upload', async () => {
  const { backend, store, submitWrite, importPhoto, getItems } = await startQueue();
  const upload = createDeferred();
  backend.setHandler('POST /media', () => upload.promise);
  async function switchUser(userId) {
    backend.setResponse('POST /auth/login', { userId, accessToken: userId, refreshToken: userId });
    await store.dispatch(signOut('requested'));
    await store.dispatch(signIn({ email: 'user@example.com', password: 'password' }));
  }
  submitWrite(buildMoveWrite(VEHICLE.id, [await importPhoto(), await importPhoto()]));
  await jest.advanceTimersByTimeAsync(UPLOAD_WAIT_MS);

  await switchUser(OTHER_USER_ID);
  upload.resolve({ status: 201, body: buildMedia() });
  await jest.advanceTimersByTimeAsync(120_000);
  expect(getItems()).toEqual([]);
  expect(backend.getRequests('POST /media')).toHaveLength(1);

  await switchUser(TEST_USER_ID);
  await flushPromises();
  expect(backend.getRequests(MOVE_ROUTE)).toMatchObject([{ authorization: `Bearer ${TEST_USER_ID}` }]);
});

test('sends a collection although the start of its pickup was rejected', async () => {
  const { backend, submitWrite, setOnline } = await startQueue({ isOnline: false });
  backend.setError('POST /pickups/pickup-id/start', 409, { code: 'pickup_reassigned' });
  await submitWrite({ type: 'startPickup', pickupId: 'pickup-id', vehicleId: VEHICLE.id, body: {} });
  await submitWrite(buildMoveWrite(VEHICLE.id));

  await setOnline(true);

  expect(backend.getRequests(MOVE_ROUTE)).toHaveLength(1);
});
