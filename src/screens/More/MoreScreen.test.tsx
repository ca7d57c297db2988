import { screen } from '@testing-library/react-native';

import { buildErrorResponse } from '../../../dev/jest/FakeBackend';
import { buildAccount, buildAdminProfile } from '../../../dev/jest/factories/accounts';
import { renderApp } from '../../../dev/jest/renderApp';
import { pressButton } from '../../../dev/jest/userActions';

test('a 403 closes the admin screens of a demoted admin', async () => {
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

  expect(await screen.findByText('Yard operator')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Users' })).not.toBeOnTheScreen();
});

test('the next successful request adds the Admin section of a promoted user', async () => {
  const { user, backend } = await renderApp({ path: 'more' });
  const profileButton = await screen.findByRole('button', { name: 'Profile' });
  backend.setResponse('GET /me', buildAdminProfile());
  backend.setHandler('GET /me/account', () => ({
    status: 200,
    body: buildAccount(),
    headers: { 'x-user-role': 'admin' },
  }));

  await user.press(profileButton);
  await pressButton('Back');

  expect(await screen.findByRole('button', { name: 'Users' })).toBeOnTheScreen();
});
