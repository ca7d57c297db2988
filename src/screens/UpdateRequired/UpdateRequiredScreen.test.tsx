import { screen, waitFor } from '@testing-library/react-native';

import { FakeBackend } from '../../../dev/jest/FakeBackend';
import { buildProfile } from '../../../dev/jest/factories/users';
import { buildVehicle } from '../../../dev/jest/factories/vehicles';
import { buildMoveWrite } from '../../../dev/jest/factories/writes';
import { renderApp } from '../../../dev/jest/renderApp';
import { startStore } from '../../../dev/jest/startStore';
import { pressButton } from '../../../dev/jest/userActions';

const MOVE_ROUTE = 'POST /vehicles/vehicle-1/stage';
const UPDATE_REQUIRED = { code: 'app_update_required' } as const;

async function submitMoveFromOutdatedApp() {
  const profile = buildProfile();
  const backend = new FakeBackend().setError(MOVE_ROUTE, 426, UPDATE_REQUIRED);
  const app = await startStore({ backend, userId: profile.id });
  await app.submitWrite(buildMoveWrite('vehicle-1'));
  return { ...app, profile };
}

async function openOutdatedApp() {
  const { killProcess, profile } = await submitMoveFromOutdatedApp();
  const testContext = await renderApp({ ...killProcess(), profile, path: 'more' });
  await screen.findByRole('heading', { name: 'Update Scrapline' });
  return testContext;
}

function acceptMoves(backend: FakeBackend) {
  backend.setResponse(MOVE_ROUTE, buildVehicle());
}

test('says that the unsent work is kept', async () => {
  await openOutdatedApp();

  expect(screen.getByText('1 unsent item is safe on this phone')).toBeOnTheScreen();
});

test('sends nothing more once the server has rejected the version', async () => {
  const { backend } = await submitMoveFromOutdatedApp();

  await jest.advanceTimersByTimeAsync(60 * 60_000);

  expect(backend.getRequests(MOVE_ROUTE)).toHaveLength(1);
});

test('sends the unsent work after the update', async () => {
  const { backend, killProcess, profile } = await submitMoveFromOutdatedApp();
  const device = killProcess();
  acceptMoves(backend);

  const { getItems } = await startStore({ ...device, userId: profile.id });

  expect([backend.getRequests(MOVE_ROUTE).length, getItems()]).toEqual([2, []]);
});

test('stays while the server rejects the version', async () => {
  const { backend } = await openOutdatedApp();
  backend.setError('GET /health', 426, UPDATE_REQUIRED);

  await pressButton('Check again');

  expect(await screen.findByText(/This version of Scrapline is too old/)).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Update Scrapline' })).toBeOnTheScreen();
});

test('resumes when the server accepts the version again', async () => {
  const { backend } = await openOutdatedApp();
  const requestCount = backend.getRequests(MOVE_ROUTE).length;
  acceptMoves(backend.setResponse('GET /health', ''));

  await pressButton('Check again');

  expect(await screen.findByRole('tab', { name: 'More' })).toBeOnTheScreen();
  await waitFor(() => expect(backend.getRequests(MOVE_ROUTE)).toHaveLength(requestCount + 1));
});
