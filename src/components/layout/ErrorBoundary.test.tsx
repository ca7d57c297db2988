import { screen } from '@testing-library/react-native';

import { FakeBackend } from '../../../dev/jest/FakeBackend';
import { createTestPlatform } from '../../../dev/jest/createTestPlatform';
import { buildPickup } from '../../../dev/jest/factories/pickups';
import { renderApp } from '../../../dev/jest/renderApp';
import { pressButton } from '../../../dev/jest/userActions';

const RENDER_ERROR = new Error('MapView failed to render');

async function renderCrashingScreen() {
  const pickup = buildPickup();
  const platform = createTestPlatform();
  platform.views = {
    ...platform.views,
    MapView: () => {
      throw RENDER_ERROR;
    },
  };
  const backend = new FakeBackend().setResponse(`GET /pickups/${pickup.id}`, pickup);
  await renderApp({ path: `pickups/${pickup.id}`, backend, platform });
  await screen.findByText('Something went wrong');
  return platform;
}

let consoleError;

// React logs every error that a boundary catches.
beforeEach(() => {
  consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
});

afterEach(() => consoleError.mockRestore());

test('reports a render error to the crash reporter', async () => {
  const platform = await renderCrashingScreen();

  expect(platform.crashReporter.recordError).toHaveBeenCalledWith(RENDER_ERROR);
});

test('restarts with the user still signed in', async () => {
  const platform = await renderCrashingScreen();
  platform.deepLinks.getInitialUrl.mockResolvedValue('scrapline://leads');

  await pressButton('Restart');

  expect(await screen.findByRole('tab', { name: 'Leads' })).toBeOnTheScreen();
});
