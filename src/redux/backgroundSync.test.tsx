import { act, renderAsync, screen } from '@testing-library/react-native';

import { readUnsentWork } from './sendQueue/storage';
import { FakeBackend } from '../../dev/jest/FakeBackend';
import { FakeSocketServer } from '../../dev/jest/FakeSocketServer';
import { createDeferred } from '../../dev/jest/createDeferred';
import { buildMedia } from '../../dev/jest/factories/media';
import { buildNotification, buildReminder, FOLLOW_UP_TIME } from '../../dev/jest/factories/notifications';
import { serveOfflineWork } from '../../dev/jest/factories/offlineWork';
import { buildPickup } from '../../dev/jest/factories/pickups';
import { buildProfile, TEST_USER_ID } from '../../dev/jest/factories/users';
import { buildVehicle } from '../../dev/jest/factories/vehicles';
import { buildMoveWrite } from '../../dev/jest/factories/writes';
import { flushPromises } from '../../dev/jest/flushPromises';
import { startStore } from '../../dev/jest/startStore';
import { createApp } from '../App';
import { i18n } from '../i18n';
import { LANGUAGE_PREFERENCE_KEY } from '../services/languagePreference';

const vehicle = buildVehicle();
const MOVE_ROUTE = `POST /vehicles/${vehicle.id}/stage`;

/** Queues a move with a photo, kills the app, and loads the bundle again without a screen. */
async function startHeadlessApp() {
  const app = await startStore({ isOnline: false });
  await app.submitWrite(buildMoveWrite(vehicle.id, [await app.importPhoto()]));
  await jest.advanceTimersByTimeAsync(5000);
  const { platform } = app.killProcess();
  const backend = new FakeBackend()
    .setResponse('GET /me', buildProfile({ id: TEST_USER_ID }))
    .setResponse('POST /media', buildMedia())
    .setResponse(MOVE_ROUTE, vehicle);
  const App = createApp({
    platform,
    apiBaseUrl: 'https://api.example.com',
    httpAdapter: backend.adapter,
    createWebSocket: new FakeSocketServer().createWebSocket,
  });
  const [runTask] = platform.backgroundTask.registerTask.mock.lastCall;
  return {
    App,
    backend,
    platform,
    runTask,
    readCache: () => platform.keyValueStorage.getItem('persist:offlineCache.v1'),
  };
}

afterEach(() => act(() => i18n.changeLanguage('en')));

test('has sent the queue and deleted its photo when it ends', async () => {
  const { backend, platform, runTask } = await startHeadlessApp();

  await runTask();

  expect(backend.getRequests(MOVE_ROUTE)).toHaveLength(1);
  expect(platform.fileStore.fileNames.size).toBe(0);
});

test('ends and keeps the queue when the server is unreachable', async () => {
  const { backend, platform, runTask } = await startHeadlessApp();
  backend.isReachable = false;

  await runTask();

  expect((await readUnsentWork(platform.keyValueStorage, TEST_USER_ID)).items).toHaveLength(1);
});

test('displays a pending push in the user’s language', async () => {
  const { backend, platform, runTask } = await startHeadlessApp();
  await platform.keyValueStorage.setItem(LANGUAGE_PREFERENCE_KEY, 'hi');
  backend.setResponse('GET /pushes/pending', [buildNotification()]);

  await runTask();

  expect(platform.pushGateway.displayedPushes).toMatchObject([{ title: 'फ़ॉलो-अप का समय' }]);
});

test('stores the pickup that a push announces', async () => {
  const { backend, readCache, runTask } = await startHeadlessApp();
  const pickup = buildPickup();
  serveOfflineWork(backend, { pickups: [pickup] }).setResponse('GET /pushes/pending', [
    buildNotification({ kind: 'pickup_booked', pickupId: pickup.id }),
  ]);

  await runTask();

  expect(await readCache()).toContain(pickup.address);
});

test('schedules the reminders', async () => {
  const { backend, platform, runTask } = await startHeadlessApp();
  backend.setResponse('GET /reminders', [buildReminder()]);

  await runTask();

  expect(platform.reminderScheduler.scheduledReminders).toMatchObject([{ time: new Date(FOLLOW_UP_TIME) }]);
});

test('sends an item once when the app opens during the task', async () => {
  const { App, backend, runTask } = await startHeadlessApp();
  const response = createDeferred();
  backend.setHandler(MOVE_ROUTE, () => response.promise);
  const taskRun = runTask();
  await flushPromises();

  await renderAsync(<App />);
  await act(async () => {
    response.resolve({ status: 200, body: vehicle });
    await taskRun;
  });

  expect(backend.getRequests(MOVE_ROUTE)).toHaveLength(1);
});

describe.each([
  ['throws', () => Promise.reject(new Error('keystore is locked'))],
  ['returns nothing', async () => null],
])('when the token storage %s', (_description, readTokens) => {
  async function runWithUnreadableTokens() {
    const testContext = await startHeadlessApp();
    jest.spyOn(testContext.platform.tokenStorage, 'readTokens').mockImplementationOnce(readTokens);
    await testContext.runTask();
    await jest.advanceTimersByTimeAsync(5000);
    return testContext;
  }

  test('keeps the saved data', async () => {
    const { readCache } = await runWithUnreadableTokens();

    expect(await readCache()).toContain(TEST_USER_ID);
  });

  test('opens the app signed in', async () => {
    const { App } = await runWithUnreadableTokens();

    await renderAsync(<App />);

    expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
  });

  test('sends the queue in the next run', async () => {
    const { backend, runTask } = await runWithUnreadableTokens();

    await runTask();

    expect(backend.getRequests(MOVE_ROUTE)).toHaveLength(1);
  });
});
