import { act, screen, waitFor } from '@testing-library/react-native';

import { createDeferred } from '../../../dev/jest/createDeferred';
import { buildProfile, TEST_TOKENS } from '../../../dev/jest/factories/users';
import { openLead } from '../../../dev/jest/openScreens';
import { renderApp } from '../../../dev/jest/renderApp';
import { fillField, pressButton } from '../../../dev/jest/userActions';

async function submitCredentials() {
  await fillField('Email', 'priya@example.com');
  await fillField('Password', 'correct-horse');
  await pressButton('Sign in');
}

async function signIn() {
  const testContext = await renderApp({ profile: null });
  testContext.backend.setResponse('POST /auth/login', TEST_TOKENS).setResponse('GET /me', buildProfile());
  await submitCredentials();
  await screen.findByRole('tab', { name: 'Leads' });
  return testContext;
}

test('sends the device id with the credentials', async () => {
  const { backend } = await signIn();

  expect(backend.getRequests('POST /auth/login')).toMatchObject([
    { body: { email: 'priya@example.com', password: 'correct-horse', deviceId: 'test-device' } },
  ]);
});

test.each(['GET /home', 'GET /notifications/unread'])(
  'sends %s without waiting for the profile',
  async route => {
    const { backend } = await renderApp({ profile: null });
    backend
      .setResponse('POST /auth/login', TEST_TOKENS)
      .setHandler('GET /me', () => createDeferred().promise);

    await submitCredentials();

    await waitFor(() => expect(backend.getRequests(route)).toHaveLength(1));
  },
);

test('stores the tokens', async () => {
  const { platform } = await signIn();

  expect(JSON.parse(await platform.tokenStorage.readTokens())).toMatchObject(TEST_TOKENS);
});

test.each([
  [403, 'inactive', 'Ask your admin to activate you'],
  [401, 'invalid_credentials', 'Wrong email or password'],
])('explains a %i %s response and keeps the email', async (status, code, expectedMessage) => {
  const { backend } = await renderApp({ profile: null });
  backend.setError('POST /auth/login', status, { code });

  await submitCredentials();

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('priya@example.com');
});

test('requires the email and the password', async () => {
  await renderApp({ profile: null });

  await pressButton('Sign in');

  expect(await screen.findByText('Enter your email address')).toBeOnTheScreen();
  expect(screen.getByText('Enter your password')).toBeOnTheScreen();
});

test('signs a deactivated user out on the next request', async () => {
  const { backend, platform } = await openLead();
  backend.setError('GET /me', 401, { code: 'unauthorized' });
  backend.setError('POST /auth/refresh', 401, { code: 'unauthorized' });

  await act(async () => platform.appLifecycle.emit(true));

  expect(await screen.findByText('You were signed out. Sign in again to continue.')).toBeOnTheScreen();
  expect(await platform.tokenStorage.readTokens()).toBeNull();
});
