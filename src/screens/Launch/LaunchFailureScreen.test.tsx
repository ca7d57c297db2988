import { screen } from '@testing-library/react-native';

import { createTestPlatform } from '../../../dev/jest/createTestPlatform';
import { buildProfile, TEST_TOKENS } from '../../../dev/jest/factories/users';
import { renderApp } from '../../../dev/jest/renderApp';
import { pressButton } from '../../../dev/jest/userActions';

async function launchWithoutProfile() {
  const platform = createTestPlatform();
  await platform.tokenStorage.writeTokens(JSON.stringify(TEST_TOKENS));
  const testContext = await renderApp({ path: 'leads', profile: null, platform });
  await screen.findByText('Couldn’t load your account');
  return testContext;
}

test('opens the app when a retry loads the profile', async () => {
  const { backend } = await launchWithoutProfile();
  backend.setResponse('GET /me', buildProfile());

  await pressButton('Try again');

  expect(await screen.findByRole('tab', { name: 'Leads' })).toBeOnTheScreen();
});

test('signs out while the server is unreachable', async () => {
  await launchWithoutProfile();

  await pressButton('Sign out');

  expect(await screen.findByLabelText('Password')).toBeOnTheScreen();
});
