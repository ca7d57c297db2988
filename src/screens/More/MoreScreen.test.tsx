import { screen } from '@testing-library/react-native';

import { buildErrorResponse, FakeBackend } from '../../../dev/jest/FakeBackend';
import { buildAccount, buildAdminProfile } from '../../../dev/jest/factories/accounts';
import { renderApp } from '../../../dev/jest/renderApp';

function createBackend() {
  return new FakeBackend().setResponse('GET /me/account', buildAccount());
}

test('a 403 removes the Admin section of a demoted admin', async () => {
  const profile = buildAdminProfile();
  const { user, backend } = await renderApp({ path: 'more', profile });
  const usersButton = await screen.findByRole('button', { name: 'Users' });
  backend.setHandler('GET /accounts', () => ({
    ...buildErrorResponse(403, { code: 'forbidden' }),
    headers: { 'x-user-role': 'yard' },
  }));
  backend.setResponse('GET /me', {
    ...profile,
    role: 'yard',
    permissions: { ...profile.permissions, canAdminister: false },
  });

  await user.press(usersButton);
  await user.press(screen.getByRole('button', { name: 'Back' }));

  expect(await screen.findByText('Yard operator')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Users' })).not.toBeOnTheScreen();
});

test('the next successful request adds the Admin section of a promoted user', async () => {
  const { user, backend } = await renderApp({ path: 'more', backend: createBackend() });
  const profileButton = await screen.findByRole('button', { name: 'Profile' });
  backend.setResponse('GET /me', buildAdminProfile());
  backend.setHandler('GET /me/account', () => ({
    status: 200,
    body: buildAccount(),
    headers: { 'x-user-role': 'admin' },
  }));

  await user.press(profileButton);
  await user.press(screen.getByRole('button', { name: 'Back' }));

  expect(await screen.findByRole('button', { name: 'Users' })).toBeOnTheScreen();
});

test('Profile saves the name and phone', async () => {
  const { user, backend } = await renderApp({
    path: 'more',
    backend: createBackend().setResponse('PUT /me/account', buildAccount()),
  });
  await user.press(await screen.findByRole('button', { name: 'Profile' }));

  await user.paste(await screen.findByLabelText('Phone'), '9876543210');
  await user.press(screen.getByRole('button', { name: 'Save changes' }));

  await screen.findByText('Profile saved');
  expect(backend.getRequests('PUT /me/account')).toMatchObject([
    { body: { name: 'Imran Khan', phone: '9876543210' } },
  ]);
});

test('a wrong current password keeps the new password', async () => {
  const { user } = await renderApp({
    path: 'more',
    backend: createBackend().setError('POST /auth/change-password', 422, { code: 'wrong_password' }),
  });
  await user.press(await screen.findByRole('button', { name: 'Profile' }));
  await user.press(await screen.findByRole('button', { name: 'Change password' }));

  await user.paste(screen.getByLabelText('Current password'), 'wrong');
  await user.paste(screen.getByLabelText('New password'), 'a new password');
  await user.press(screen.getByRole('button', { name: 'Change password' }));

  expect(await screen.findByRole('alert', { name: /isn’t your current password/ })).toBeOnTheScreen();
  expect(screen.getByLabelText('New password')).toHaveDisplayValue('a new password');
});
