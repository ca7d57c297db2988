import { screen } from '@testing-library/react-native';

import { ApiClient } from './ApiClient';
import { zReportOptions } from './generated/zod.gen';
import { omitUnknownItems } from './omitUnknownItems';
import { FakeBackend } from '../../dev/jest/FakeBackend';
import { createTestPlatform } from '../../dev/jest/createTestPlatform';
import { buildNotification } from '../../dev/jest/factories/notifications';
import { buildPage } from '../../dev/jest/factories/pages';
import { buildSavedReport } from '../../dev/jest/factories/reports';
import { buildMoveWrite } from '../../dev/jest/factories/writes';
import { renderApp } from '../../dev/jest/renderApp';
import { createReportsBackend, renderSavedReports } from '../../dev/jest/renderReports';
import { startLiveStore } from '../../dev/jest/startLiveStore';
import { startStore } from '../../dev/jest/startStore';
import { fillField, pressButton } from '../../dev/jest/userActions';
import { selectCanReachServer } from '../redux/deviceListeners';

const MOVE_ROUTE = 'POST /vehicles/vehicle-1/stage';

async function queueMoveForAnHour(status, error) {
  const app = await startStore({
    backend: new FakeBackend().setError(MOVE_ROUTE, status, error),
    isOnline: false,
  });
  await app.submitWrite(buildMoveWrite('vehicle-1'));
  await app.setOnline(true);
  await jest.advanceTimersByTimeAsync(60 * 60_000);
  return app;
}

async function signInWithError(status, error) {
  await renderApp({ profile: null, backend: new FakeBackend().setError('POST /auth/login', status, error) });
  await fillField('Email', 'priya@example.com');
  await fillField('Password', 'password');
  await pressButton('Sign in');
}

test('every request names the version of the app', async () => {
  const adapter = jest.fn(new FakeBackend().adapter);
  const client = new ApiClient({ ...createTestPlatform(), baseUrl: '', adapter, onUnauthorized: jest.fn() });

  await Promise.allSettled([client.logIn({}), client.sendRequest({ url: '/me' })]);

  const versions = adapter.mock.calls.map(([request]) => request.headers.get('X-App-Version'));
  expect(versions).toEqual(Array(2).fill(expect.stringMatching(/^\d+\.\d+\.\d+$/)));
});

test.each([
  ['code', { code: 'permit_expired' }],
  ['value in its details', { code: 'stage_conflict', currentStage: 'shredded' }],
])('an error with an unknown %s rejects a queued write once', async (_description, error) => {
  const { backend, getItems } = await queueMoveForAnHour(409, error);

  expect(backend.getRequests(MOVE_ROUTE)).toHaveLength(1);
  expect(getItems()).toMatchObject([{ rejection: { code: 'unknown' } }]);
});

test('an unknown error code does not count as being offline', async () => {
  const backend = new FakeBackend().setError(MOVE_ROUTE, 409, { code: 'permit_expired' });
  const { store, submitWrite } = await startStore({ backend });

  await submitWrite(buildMoveWrite('vehicle-1'));

  expect(selectCanReachServer(store.getState())).toBe(true);
});

test('a queued write to a locked record is retried', async () => {
  const { backend, getItems } = await queueMoveForAnHour(409, { code: 'record_busy' });

  expect(backend.getRequests(MOVE_ROUTE).length).toBeGreaterThan(1);
  expect(getItems()).toMatchObject([{ rejection: null }]);
});

test.each([
  [403, { code: 'permit_expired' }, 'The server didn’t accept this. If it happens again, update Scrapline.'],
  [429, { code: 'rate_limited', retryAfterSeconds: 361 }, 'Too many attempts. Try again in 7 minutes.'],
  [429, { code: 'rate_limited', retryAfterSeconds: 5 }, 'Too many attempts. Try again in 1 minute.'],
  [426, { code: 'app_update_required' }, 'Update Scrapline'],
])('a sign-in that gets %i %j shows "%s"', async (status, error, expectedText) => {
  await signInWithError(status, error);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('the inbox shows a notification of an unknown kind with a general title', async () => {
  const page = buildPage([buildNotification({ kind: 'permit_expiring' }), buildNotification()]);

  await renderApp({ path: 'inbox', backend: new FakeBackend().setResponse('GET /notifications', page) });

  expect(await screen.findByText('New notification')).toBeOnTheScreen();
  expect(screen.getByText('Follow-up due')).toBeOnTheScreen();
});

test('a push of an unknown kind is displayed', async () => {
  const platform = createTestPlatform();
  const sendPush = jest.spyOn(platform.pushGateway, 'send');
  const pushes = [buildNotification({ kind: 'permit_expiring' })];

  await startLiveStore({ platform, backend: new FakeBackend().setResponse('GET /pushes/pending', pushes) });

  expect(sendPush).toHaveBeenCalledWith(
    expect.anything(),
    'New notification',
    'Rakesh Sharma',
    expect.anything(),
  );
});

test('the notification settings omit an unknown kind', async () => {
  const settings = ['permit_expiring', 'mention'].map(kind => ({ kind, isEnabled: true }));
  await renderApp({
    path: 'more',
    backend: new FakeBackend().setResponse('GET /notification-settings', settings),
  });

  await pressButton('Notification settings');

  expect(await screen.findByText('Mentions')).toBeOnTheScreen();
});

test('a saved report runs without its unknown metric', async () => {
  const backend = createReportsBackend([buildSavedReport({ metrics: ['permits_renewed', 'leads_added'] })]);
  const { user } = await renderSavedReports(backend);

  await user.press(await screen.findByText('Leads by source'));

  await screen.findByText('1,427');
  expect(backend.getBodies('POST /reports/run')[0]).toMatchObject({ metrics: ['leads_added'] });
});

test('a saved report that has only unknown metrics is not listed', async () => {
  const unknownReport = buildSavedReport({ name: 'Permits', metrics: ['permits_renewed'] });

  await renderSavedReports(createReportsBackend([unknownReport, buildSavedReport()]));

  await screen.findByText('Leads by source');
  expect(screen.queryByText('Permits')).not.toBeOnTheScreen();
});

describe('omitUnknownItems', () => {
  const schema = omitUnknownItems(zReportOptions.pick({ groupings: true }));
  const option = { grouping: 'source', metrics: ['leads_added'], maxRangeDays: 400 };

  test('omits the innermost item that has an unknown value', () => {
    const groupings = [
      { ...option, grouping: 'permit' },
      { ...option, metrics: ['permits_renewed', 'leads_added'] },
    ];

    expect(schema.parse({ groupings })).toEqual({ groupings: [option] });
  });

  test('rejects a value of the wrong type', () => {
    expect(schema.safeParse({ groupings: [{ ...option, maxRangeDays: 'all' }] }).success).toBe(false);
  });
});
